import { addDays, startOfHour } from 'date-fns';
import { backendContext } from '../../test/support/backendContext';
import { createChat, createMeeting } from '../../test/support/chat';
import { createCompany, createThread } from '../../test/support/creators';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

function getFutureTime(dayCount: number) {
  return startOfHour(addDays(new Date(), dayCount)).getTime();
}

test('proposing times', async ({ openApp, t }) => {
  const chat = await createChat(backendContext);
  await createMeeting(backendContext, chat, { proposedTimes: [], startsAt: getFutureTime(2) });
  const page = await openApp({ userId: chat.recruiter.id, path: `/threads/${chat.thread.id}` });
  await page.getByRole('button', { name: t('meetings.propose.title') }).click();
  await expect(page.getByText(t('meetings.kindDescription.casual'))).toBeVisible();
  await captureScreen(page, 'meeting-propose');

  await page.getByRole('button', { name: t('meetings.propose.addTime') }).click();
  await page.getByRole('button', { name: t('meetings.propose.submit') }).click();
  await page.getByText(t('validation.booked_time')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'meeting-propose-errors');
});

test('picking an interview time, with a clash', async ({ openApp, t }) => {
  const chat = await createChat(backendContext);
  const otherCompany = await createCompany(backendContext, { name: 'Kumo Works' });
  const otherThread = await createThread(backendContext, { company: otherCompany, student: chat.student });
  const otherChat = { thread: otherThread, recruiter: { id: 'other-recruiter' } };
  await createMeeting(backendContext, otherChat, { proposedTimes: [], startsAt: getFutureTime(3) });
  await createMeeting(backendContext, chat, {
    kind: 'interview',
    isOnline: false,
    location: '2-4-1 Shibaura, Minato, Tokyo',
    proposedTimes: [2, 3, 4].map(getFutureTime),
  });
  const page = await openApp({ userId: chat.student.id, path: `/threads/${chat.thread.id}` });
  await expect(page.getByText(t('meetings.clashes'))).toBeVisible();
  await captureScreen(page, 'meeting-pick');

  await page.getByRole('radio').first().click();
  await page.getByRole('button', { name: t('meetings.confirm') }).click();
  await expect(page.getByRole('button', { name: t('meetings.addToCalendar') })).toBeVisible();
  await captureScreen(page, 'meeting-confirmed');

  await page.getByRole('button', { name: t('meetings.cancel.confirmed') }).click();
  await expect(page.getByText(t('meetings.cancelConfirmation.message'))).toBeVisible();
  await captureScreen(page, 'meeting-cancel');
});

test('meetings that are over', async ({ openApp, t }) => {
  const chat = await createChat(backendContext);
  const proposedTimes = [getFutureTime(2)];
  await createMeeting(backendContext, chat, { proposedTimes: [], startsAt: getFutureTime(-1) });
  await createMeeting(backendContext, chat, { proposedTimes, status: 'declined' });
  await createMeeting(backendContext, chat, {
    proposedTimes,
    startsAt: getFutureTime(2),
    status: 'cancelled',
    cancelledBy: 'recruiter',
  });
  await createMeeting(backendContext, chat, { proposedTimes: [getFutureTime(-1)] });
  const page = await openApp({ userId: chat.student.id, path: `/threads/${chat.thread.id}` });
  await expect(page.getByText(t('meetings.heading.unavailable'))).toBeVisible();
  await captureScreen(page, 'meeting-inactive');
});

test('upcoming meetings', async ({ openApp, t }) => {
  const chat = await createChat(backendContext);
  const page = await openApp({ userId: chat.recruiter.id, path: '/talk' });
  await page.getByRole('button', { name: t('meetings.title') }).click();
  await expect(page.getByText(t('meetings.empty.title'))).toBeVisible();
  await captureScreen(page, 'meetings-empty');

  await createMeeting(backendContext, chat, { proposedTimes: [], startsAt: getFutureTime(2) });
  await createMeeting(backendContext, chat, {
    kind: 'interview',
    isOnline: false,
    location: '2-4-1 Shibaura, Minato, Tokyo',
    proposedTimes: [],
    startsAt: getFutureTime(5),
  });
  await expect(page.getByText('Shibaura')).toBeVisible();
  await captureScreen(page, 'meetings');
});
