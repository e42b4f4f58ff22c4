import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { backendContext } from '../../test/support/backendContext';
import { generatePhoneNumber } from '../../test/support/builders';
import { buildWrongCode } from '../../test/support/buildWrongCode';
import { createStudent, createUser } from '../../test/support/creators';
import { readVerificationCode } from '../../test/support/testBackend';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

async function sendCode(page: Page, t: TFunction, phone: string) {
  await page.getByLabel(t('auth.phone.label')).fill(phone);
  await page.getByRole('button', { name: t('auth.phone.sendCode') }).click();
  await expect(page.getByLabel(t('auth.code.label'))).toBeAttached();
  return (await readVerificationCode(phone))!;
}

test('welcome, phone and code', async ({ openApp, t }) => {
  const page = await openApp();
  await expect(page.getByText(t('auth.welcome.answer'))).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await page.getByRole('button', { name: t('auth.signUp') }).click();
  await page.getByLabel(t('auth.phone.label')).fill('03-1234-5678');
  await page.getByRole('button', { name: t('auth.phone.sendCode') }).click();
  await expect(page.getByText(t('validation.mobile_number'), { exact: true })).toBeVisible();
  await captureScreen(page, 'auth-phone-invalid');

  const code = await sendCode(page, t, generatePhoneNumber());
  await page.getByLabel(t('auth.code.label')).fill(buildWrongCode(code));
  await expect(page.getByText(t('errors.code_mismatch', { count: 4 }))).toBeVisible();
  await page.getByLabel(t('auth.code.label')).fill('481');
  await captureScreen(page, 'auth-code-wrong');
});

test('the phone step while submitting and offline', async ({ openApp, t }) => {
  const page = await openApp();
  await page.getByRole('button', { name: t('auth.logIn') }).click();
  await page.getByLabel(t('auth.phone.label')).fill('090-1234-5678');
  await page.context().setOffline(true);
  await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
  await captureScreen(page, 'auth-phone-offline');

  await page.context().setOffline(false);
  await page.route('**/requestCode', noop);
  const sendButton = page.getByRole('button', { name: t('auth.phone.sendCode') });
  await sendButton.click();
  await expect(sendButton).toHaveAttribute('aria-busy', 'true');
  await captureScreen(page, 'auth-phone-submitting');
});

test('role, invite and profile setup', async ({ openApp, t }) => {
  const page = await openApp({ userId: (await createUser(backendContext, { role: null })).id });
  await page.getByRole('radio', { name: t('auth.role.recruiterDetail') }).click();
  await captureScreen(page, 'auth-role');

  await page.getByRole('button', { name: t('common.next') }).click();
  await expect(page.getByLabel(t('staff.join.inviteCode'))).toBeVisible();
  await captureScreen(page, 'auth-invite');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('radio', { name: t('auth.role.studentDetail') }).click();
  await page.getByRole('button', { name: t('common.next') }).click();
  await expect(page.getByLabel(t('auth.setup.fullName'))).toBeVisible();
  await captureScreen(page, 'auth-profile-setup');

  await page.getByRole('button', { name: t('auth.setup.gradYear') }).click();
  await page.getByRole('radio').first().click();
  await expect(page.getByText(t('auth.setup.hiddenFields'))).toBeInViewport();
  await captureScreen(page, 'auth-profile-setup-visibility');
});

test('dormant account', async ({ openApp, t }) => {
  const student = await createStudent(backendContext, { visible: false }, { lastActiveAt: 0 });
  const page = await openApp();
  await page.getByRole('button', { name: t('auth.logIn') }).click();
  const code = await sendCode(page, t, student.phone);
  await page.getByLabel(t('auth.code.label')).fill(code);
  await expect(page.getByLabel(t('auth.accountName.label'))).toBeVisible();
  await captureScreen(page, 'auth-account-name');
});

test('guest tab and sign-up sheet', async ({ openApp, t }) => {
  const page = await openApp({ path: '/my-page' });
  await expect(page.getByText(t('auth.guestTab.myPage'))).toBeVisible();
  await captureScreen(page, 'auth-guest-tab');

  await page.getByRole('tab', { name: t('navigation.offers') }).click();
  await expect(page.getByText(t('auth.sheet.message'))).toBeInViewport();
  await captureScreen(page, 'auth-sign-up-sheet');
});

test('removed recruiter', async ({ openApp, t }) => {
  const user = await createUser(backendContext, { role: 'recruiter', removalReason: 'removed' });
  const page = await openApp({ userId: user.id });
  await expect(page.getByText(t('auth.restricted.removed.title'))).toBeVisible();
  await captureScreen(page, 'auth-removed');
});
