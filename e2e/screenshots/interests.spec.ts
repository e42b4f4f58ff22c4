import { noop } from 'es-toolkit';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backendContext } from '../../test/support/backendContext';
import { createInterest } from '../../test/support/creators';
import { createOffer, createParties } from '../../test/support/interests';
import { captureScreen, saveScreenshot } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test('offers', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/offers' });
  await expect(page.getByText(/ · .*Product planning/)).toBeVisible();
  await captureScreen(page, 'offers-received');

  await page.getByRole('tab', { name: t('interests.segments.want_to_talk') }).click();
  await expect(page.getByText(t('interests.status.pending'), { exact: true })).toBeVisible();
  await captureScreen(page, 'offers-sent');

  await page.getByRole('tab', { name: t('interests.segments.offer') }).click();
  await page
    .getByRole('button', { name: t('interests.decline.action'), exact: true })
    .first()
    .click();
  await expect(page.getByText(t('interests.decline.title.offer'))).toBeVisible();
  await captureScreen(page, 'offers-decline');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
  await captureScreen(page, 'offers-offline');
});

test('no offers', async ({ openApp, t }) => {
  const { student } = await createParties(backendContext, { visible: false });
  const page = await openApp({ userId: student.id, path: '/offers' });
  await expect(page.getByText(t('interests.empty.hidden.title'))).toBeVisible();
  await captureScreen(page, 'offers-empty-hidden');

  await page.getByRole('tab', { name: t('interests.segments.want_to_talk') }).click();
  await expect(page.getByText(t('interests.empty.sent.title'))).toBeVisible();
  await captureScreen(page, 'offers-empty-sent');
});

test('a visible student without offers', async ({ openApp, t }) => {
  const { student } = await createParties(backendContext);
  const page = await openApp({ userId: student.id, path: '/offers' });
  await expect(page.getByText(t('interests.empty.received.title'))).toBeVisible();
  await captureScreen(page, 'offers-empty');
});

test('offers while loading and busy', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/offers' });
  await expect(page.getByText(/ · .*Product planning/)).toBeVisible();
  await page.route(/google\.firestore/, noop);
  await page.getByRole('tab', { name: t('interests.segments.want_to_talk') }).click();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen(page, 'offers-loading');

  await expect(page.getByText(t('errors.unavailable'))).toBeVisible();
  await captureScreen(page, 'offers-busy');
});

test('offers that have ended', async ({ openApp, t }) => {
  const { student } = await createParties(backendContext);
  const endings = [
    { status: 'declined' },
    { status: 'expired' },
    { status: 'expired', closureReason: 'blocked' },
  ] as const;
  for (const ending of endings) {
    await createOffer(backendContext, { ...(await createParties(backendContext)), student }, ending);
  }
  const page = await openApp({ userId: student.id, path: '/offers' });
  await expect(page.getByText(t('interests.status.expired')).first()).toBeVisible();
  await captureScreen(page, 'offers-ended');
});

test("Company detail's main button", async ({ openApp, t }) => {
  const parties = await createParties(backendContext);
  const page = await openApp({ userId: parties.student.id, path: `/companies/${parties.company.id}` });
  await createInterest(backendContext, parties);
  await expect(page.getByText(t('interests.wantToTalk.sentNote'))).toBeVisible();
  await captureScreen(page, 'company-detail-sent');

  await createInterest(backendContext, parties, { status: 'declined' });
  await expect(page.getByText(t('interests.wantToTalk.declinedNote'))).toBeVisible();
  await captureScreen(page, 'company-detail-declined');

  await createOffer(backendContext, parties);
  await expect(page.getByRole('button', { name: t('interests.seeOffer') })).toBeVisible();
  await captureScreen(page, 'company-detail-offer');
});

test('a match', async ({ openApp, t }) => {
  const parties = await createParties(backendContext);
  await createOffer(backendContext, parties);
  const page = await openApp({ userId: parties.student.id, path: '/offers' });
  await page.clock.install();
  await page.getByRole('button', { name: t('interests.accept') }).click();
  await expect(page.getByText(t('interests.match.title'), { exact: true })).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500);
  // axe needs the page's timers, which would also end the celebration.
  await saveScreenshot(page, 'offers-match');
});

test('Want to talk', async ({ openApp, t }) => {
  const parties = await createParties(backendContext, { visible: false });
  const page = await openApp({
    userId: parties.student.id,
    path: `/companies/${parties.company.id}/want-to-talk`,
  });
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen(page, 'want-to-talk-hidden');

  await createInterest(backendContext, parties);
  await page.getByRole('textbox').fill('I grew up on a farm, and would like to hear about your robots.');
  await page.getByRole('button', { name: t('interests.wantToTalk.send'), exact: true }).click();
  await expect(page.getByText(t('errors.interest_duplicate'))).toBeVisible();
  await captureScreen(page, 'want-to-talk-refused');
});
