import { buildQrUrl } from '@engawa/core';
import { buildOperatorConfig } from '../../dev/backend/operatorConfig';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backendContext } from '../../test/support/backendContext';
import { createStudent } from '../../test/support/creators';
import { TEST_BACKEND } from '../../test/support/testBackend';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test('Show QR', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/resume' });
  await page.getByRole('button', { name: t('resume.showQr') }).click();
  await expect(page.getByRole('img', { name: t('qr.codeLabel') })).toBeVisible();
  await captureScreen(page, 'qr-show');

  await page.getByRole('button', { name: t('qr.regenerate.action') }).click();
  await expect(page.getByText(t('qr.regenerate.title'))).toBeVisible();
  await captureScreen(page, 'qr-regenerate');
});

test('Show QR while hidden', async ({ openApp, t }) => {
  const student = await createStudent(backendContext, { visible: false });
  const page = await openApp({ userId: student.id, path: '/resume' });
  await page.getByRole('button', { name: t('resume.showQr') }).click();
  await expect(page.getByText(t('qr.hiddenNotice'))).toBeVisible();
  await captureScreen(page, 'qr-show-hidden');
});

test('the scanner', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/resume' });
  await page.getByRole('button', { name: t('resume.scanQr') }).click();
  await expect(page.getByText(t('qr.scan.instruction'))).toBeVisible();
  await captureScreen(page, 'qr-scan');

  await page.getByLabel('Scanned text').fill('https://other.example');
  await page.keyboard.press('Enter');
  await expect(page.getByText(t('qr.scan.foreignCode'))).toBeVisible();
  await captureScreen(page, 'qr-scan-foreign-code');
});

test('the scanner without the camera permission', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/resume' });
  // Granting a list denies every permission that is not in it.
  await page.context().grantPermissions([]);
  await page.getByRole('button', { name: t('resume.scanQr') }).click();
  await expect(page.getByText(t('qr.scan.deniedMessage'))).toBeVisible();
  await captureScreen(page, 'qr-scan-denied');
});

test('the public page', async ({ page }) => {
  const demoProfile = await backendContext.firestore.doc(`studentProfiles/${DEMO_LOGINS.student}`).get();
  const tokensByScreenName = {
    'qr-page': demoProfile.get('qrToken'),
    'qr-page-empty': (await createStudent(backendContext)).qrToken,
    'qr-page-unavailable': 'unknown',
  };
  for (const [screenName, qrToken] of Object.entries(tokensByScreenName)) {
    await page.goto(buildQrUrl(buildOperatorConfig(TEST_BACKEND).webUrl, qrToken));
    await expect(page.getByRole('heading')).toBeVisible();
    await captureScreen(page, screenName);
  }
});
