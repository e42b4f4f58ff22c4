import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { PERMISSION_STORAGE_KEY } from '../../dev/notifications/browserNotifier';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

const STATES = [
  { role: 'student', permission: 'granted', textKey: 'notifications.footnote' },
  { role: 'student', permission: 'denied', textKey: 'notifications.deniedTitle' },
  { role: 'recruiter', permission: 'undetermined', textKey: 'notifications.undeterminedMessage' },
] as const;

for (const { role, permission, textKey } of STATES) {
  test(`a ${role}'s notification settings with permission ${permission}`, async ({ openApp, t }) => {
    const page = await openApp({ userId: DEMO_LOGINS[role], path: '/notification-settings' });
    await expect(page.getByRole('switch').first()).toBeVisible();
    await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: PERMISSION_STORAGE_KEY,
      value: permission,
    });
    await page.reload();
    await expect(page.getByRole('switch').first()).toBeVisible();
    await expect(page.getByText(t(textKey))).toBeVisible();
    await captureScreen(page, `notification-settings-${permission}`);
  });
}
