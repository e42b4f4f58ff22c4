import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test('staff and invites', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.admin, path: '/staff' });
  await page.getByRole('button', { name: t('staff.invites.create') }).click();
  await expect(page.getByText(t('staff.invites.created'))).toBeVisible();
  await captureScreen(page, 'staff-list');

  await page.getByRole('button', { name: t('staff.manage', { name: 'Ren Okada' }) }).click();
  await page.getByRole('button', { name: t('staff.remove.action') }).click();
  await expect(page.getByText(t('staff.remove.message'))).toBeVisible();
  await captureScreen(page, 'staff-remove');
});

test("a recruiter's own profile", async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter, path: '/staff/me' });
  await expect(page.getByLabel(t('staff.displayName'))).toHaveValue('Ren Okada');
  await captureScreen(page, 'staff-profile');
});

test('settings', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter, path: '/settings' });
  await page.getByRole('button', { name: t('myPage.language') }).click();
  await expect(page.getByRole('radio', { name: '日本語' })).toBeInViewport();
  await captureScreen(page, 'staff-settings');
});
