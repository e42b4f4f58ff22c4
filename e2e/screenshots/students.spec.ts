import { noop } from 'es-toolkit';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backendContext } from '../../test/support/backendContext';
import { createInterest } from '../../test/support/creators';
import { createParties } from '../../test/support/interests';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test('students', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter, path: '/students' });
  await page.getByRole('button', { name: t('students.filters.jobHuntStatus') }).click();
  await page.getByRole('radio', { name: t('catalog.jobHuntStatus.searching') }).click();
  await expect(page.getByText(/ · /).nth(2)).toBeVisible();
  await captureScreen(page, 'students-discover');

  await page.getByRole('searchbox').fill('no such school');
  await expect(page.getByText(t('students.empty.filtered.title'))).toBeVisible();
  await captureScreen(page, 'students-no-match');

  await page.getByRole('tab', { name: t('interests.direction.want_to_talk') }).click();
  await expect(page.getByRole('button', { name: t('interests.accept'), exact: true }).first()).toBeVisible();
  await captureScreen(page, 'students-want-to-talk');

  await page.getByRole('tab', { name: t('students.sentOffers') }).click();
  await expect(page.getByRole('button', { name: t('interests.openChat') }).first()).toBeVisible();
  await captureScreen(page, 'students-sent-offers');
});

test('a busy server', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter, path: '/students?segment=offer' });
  await page.route('**/searchStudents', (route) => route.fulfill({ status: 503 }));
  await page.getByRole('tab', { name: t('students.discover') }).click();
  await expect(page.getByText(t('errors.unavailable'))).toBeVisible();
  await captureScreen(page, 'students-busy');
});

test('students while loading', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter, path: '/students?segment=offer' });
  await page.route('**/searchStudents', noop);
  await page.getByRole('tab', { name: t('students.discover') }).click();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen(page, 'students-loading');
});

test('a company without interests', async ({ openApp, t }) => {
  const { recruiter } = await createParties(backendContext);
  const page = await openApp({ userId: recruiter.id, path: '/students?segment=want_to_talk' });
  await expect(page.getByText(t('students.empty.want_to_talk.title'))).toBeVisible();
  await captureScreen(page, 'students-want-to-talk-empty');

  await page.getByRole('tab', { name: t('students.sentOffers') }).click();
  await expect(page.getByText(t('students.empty.offer.title'))).toBeVisible();
  await captureScreen(page, 'students-sent-offers-empty');
});

test('the offer limit', async ({ openApp, t }) => {
  const { company, recruiter, student } = await createParties(backendContext);
  await backendContext.firestore.doc(`offerQuotas/${company.id}`).set({ monthlyLimit: 0 });
  const page = await openApp({ userId: recruiter.id, path: `/students/${student.id}/offer` });
  await expect(page.getByText(t('interests.offer.noneLeft'))).toBeVisible();
  await captureScreen(page, 'send-offer-limit');
});

test("a matched student's profile", async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter, path: `/students/${DEMO_LOGINS.student}` });
  await expect(page.getByText(t('students.relationship.matched'))).toBeVisible();
  await captureScreen(page, 'student-matched');
});

test('sending an offer', async ({ openApp, t }) => {
  const { recruiter } = await createParties(backendContext);
  const page = await openApp({ userId: recruiter.id, path: `/students/${DEMO_LOGINS.student}` });
  await page.getByRole('button', { name: t('interests.offer.send') }).click();
  await expect(page.getByText(t('interests.offer.left', { count: 100 }))).toBeVisible();
  await captureScreen(page, 'send-offer');

  await page.getByRole('button', { name: t('interests.offer.send') }).click();
  await expect(page.getByText(t('validation.required'))).toBeVisible();
  await captureScreen(page, 'send-offer-invalid');
});

test("a hidden student's profile", async ({ openApp, t }) => {
  const parties = await createParties(backendContext, { visible: false });
  const page = await openApp({ userId: parties.recruiter.id, path: `/students/${parties.student.id}` });
  await expect(page.getByText(t('students.unavailable.title'))).toBeVisible();
  await captureScreen(page, 'student-unavailable');

  await createInterest(backendContext, parties);
  await page.reload();
  await expect(page.getByText(t('students.relationship.received'))).toBeVisible();
  await captureScreen(page, 'student-wants-to-talk');
});

test('the profile preview', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/profile-preview' });
  await expect(page.getByText(t('students.preview.visible'))).toBeVisible();
  await captureScreen(page, 'profile-preview');
});
