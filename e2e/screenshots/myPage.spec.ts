import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backendContext } from '../../test/support/backendContext';
import { createStudent } from '../../test/support/creators';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test('up next', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/my-page' });
  await expect(page.getByText(t('myPage.upNext.deadlineDetail')).first()).toBeVisible();
  await captureScreen(page, 'my-page');

  await page.getByRole('button', { name: t('auth.logOut') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-page-settings');

  await page.getByRole('button', { name: t('auth.logOut') }).click();
  await expect(page.getByText(t('auth.logOutMessage.nothing'))).toBeVisible();
  await captureScreen(page, 'my-page-log-out');
});

test('first steps', async ({ openApp, t }) => {
  const student = await createStudent(backendContext, { selfPr: '', visible: false });
  const page = await openApp({ userId: student.id, path: '/my-page' });
  await expect(page.getByText(t('myPage.firstSteps.title'))).toBeVisible();
  await captureScreen(page, 'my-page-first-steps');

  await page.context().setOffline(true);
  await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
  await captureScreen(page, 'my-page-offline');
});
