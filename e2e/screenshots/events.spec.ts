import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backendContext } from '../../test/support/backendContext';
import { createCompany, createRecruiter, createStudent } from '../../test/support/creators';
import { createEvent, createReservation } from '../../test/support/events';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test("a student's list", async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/events' });
  await expect(page.getByText('Komorebi Foods').last()).toBeVisible();
  await captureScreen(page, 'events-list');

  await page.getByRole('tab', { name: t('events.segment.reserved') }).click();
  await page.getByRole('button', { name: /Open office: watch/ }).click();
  await expect(page.getByRole('button', { name: t('meetings.addToCalendar') })).toBeVisible();
  await captureScreen(page, 'events-detail-reserved');

  await page.getByRole('button', { name: t('events.cancelReservation.action') }).click();
  await expect(page.getByText(t('events.cancelReservation.title'))).toBeVisible();
  await captureScreen(page, 'events-cancel-reservation');
});

test('a student without seats', async ({ openApp, t }) => {
  const page = await openApp({ userId: (await createStudent(backendContext)).id, path: '/events' });
  await page.getByRole('tab', { name: t('events.segment.reserved') }).click();
  await expect(page.getByText(t('events.empty.reserved.title'))).toBeVisible();
  await captureScreen(page, 'events-reserved-empty');
});

test('an open event', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/events/minamo-questions' });
  await expect(page.getByText(t('events.reserve.disclosure'))).toBeVisible();
  await captureScreen(page, 'events-detail-open');

  await page.context().setOffline(true);
  await expect(page.getByText(t('events.reserve.offline'))).toBeVisible();
  await captureScreen(page, 'events-detail-offline');
});

test('a reserved online event', async ({ openApp, t }) => {
  const [company, student] = await Promise.all([
    createCompany(backendContext),
    createStudent(backendContext),
  ]);
  const location = 'https://meet.example/open-office';
  const event = await createEvent(backendContext, { companyId: company.id, isOnline: true, location });
  await createReservation(backendContext, event, student);
  const page = await openApp({ userId: student.id, path: `/events/${event.id}` });
  await expect(page.getByRole('button', { name: t('meetings.addToCalendar') })).toBeVisible();
  await page.getByRole('link', { name: location }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-detail-link');
});

test('a full event', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/events/tomoshibi-writing' });
  await expect(page.getByRole('button', { name: t('events.status.full') })).toBeDisabled();
  await captureScreen(page, 'events-detail-full');
});

test('a cancelled event', async ({ openApp, t }) => {
  const company = await createCompany(backendContext);
  const event = await createEvent(backendContext, { companyId: company.id, isCancelled: true });
  const page = await openApp({ userId: DEMO_LOGINS.student, path: `/events/${event.id}` });
  await expect(page.getByText(t('events.cancelledNotice'))).toBeVisible();
  await captureScreen(page, 'events-detail-cancelled');
});

test("a recruiter's events", async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter, path: '/company/events' });
  const eventCard = page.getByRole('button', { name: /Open office: watch/ });
  await expect(eventCard).toBeVisible();
  await captureScreen(page, 'events-manage');

  await eventCard.click();
  await expect(page.getByRole('button', { name: t('events.cancel.action') })).toBeVisible();
  await captureScreen(page, 'events-detail-recruiter');

  await page.getByText('Sora Aoki').filter({ visible: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-attendees');

  await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
  await expect(page.getByText(t('events.form.editTitle'))).toBeVisible();
  await captureScreen(page, 'events-edit');
});

test("a company's first event", async ({ openApp, t }) => {
  const recruiter = await createRecruiter(backendContext, {
    companyId: (await createCompany(backendContext)).id,
  });
  const page = await openApp({ userId: recruiter.id, path: '/company/events' });
  await expect(page.getByText(t('events.empty.managed.title'))).toBeVisible();
  await captureScreen(page, 'events-manage-empty');

  await page.getByRole('button', { name: t('events.form.newTitle') }).click();
  await expect(page.getByLabel(t('events.form.title'), { exact: true })).toBeVisible();
  await captureScreen(page, 'events-new');

  await page.getByLabel(t('events.form.capacity'), { exact: true }).fill('0');
  await page.getByRole('button', { name: t('events.form.publish') }).click();
  await page.getByRole('alert').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-new-invalid');
});
