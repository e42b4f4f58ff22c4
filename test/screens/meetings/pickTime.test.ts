import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backendContext } from '../../support/backendContext';
import { confirmAction, pressButton } from '../../support/appSteps';
import { createChat, createMeeting } from '../../support/chat';
import { createFakeNotifier } from '../../support/notifications';
import { openChat } from '../chat/chatSteps';

const MORNING = new Date('2099-01-13T10:00').getTime();
const AFTERNOON = new Date('2099-01-13T16:00').getTime();

async function openMeeting(overrides = {}, services = {}) {
  const chat = await createChat(backendContext);
  const meeting = await createMeeting(backendContext, chat, {
    proposedTimes: [MORNING, AFTERNOON],
    ...overrides,
  });
  const messageList = await openChat(chat.student.id, chat.thread.id, { services });
  return { ...chat, meeting, messageList };
}

async function selectTime(name: RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

describe('a proposal', () => {
  it('is confirmed at the picked time', async () => {
    const { messageList } = await openMeeting();

    await selectTime(/16:00/);
    await pressButton('Confirm');

    expect(await messageList.findByText('Confirmed Tue 13 Jan, 16:00')).toBeOnTheScreen();
  });

  it('says when it is a selection interview', async () => {
    await openMeeting({ kind: 'interview' });

    expect(await screen.findByText('Selection interview · Online · 30 min')).toBeOnTheScreen();
  });

  it("marks a time that clashes with the student's other meeting", async () => {
    const chat = await openMeeting();

    await createMeeting(backendContext, chat, { proposedTimes: [], startsAt: MORNING });

    expect(await screen.findByRole('radio', { name: /Clashes/ })).toHaveTextContent(/10:00/);
  });

  it('disables Confirm when the selected time is withdrawn', async () => {
    const { meeting } = await openMeeting();
    await selectTime(/16:00/);

    await backendContext.firestore.doc(`meetings/${meeting.id}`).update({ proposedTimes: [MORNING] });

    expect(await screen.findByRole('button', { name: 'Confirm', disabled: true })).toBeOnTheScreen();
  });

  it('closes when none of the times fits', async () => {
    await openMeeting();

    await pressButton('None of these fit');
    await confirmAction('None of these times fit?', 'Tell them');

    expect(await screen.findByText('None of the times fit')).toBeOnTheScreen();
  });
});

describe('a confirmed meeting', () => {
  it('opens in the calendar', async () => {
    const calendar = { presentEntry: jest.fn().mockResolvedValue('presented') };
    await openMeeting({ startsAt: MORNING }, { calendar });

    await pressButton('Add to calendar');

    await waitFor(() =>
      expect(calendar.presentEntry).toHaveBeenCalledWith({
        title: 'Casual chat with Aoba Robotics',
        startsAt: MORNING,
        durationMinutes: 30,
        location: 'https://meet.example/aoba',
      }),
    );
  });

  it('explains a denied calendar permission', async () => {
    await openMeeting({ startsAt: MORNING }, { calendar: { presentEntry: () => Promise.resolve('denied') } });

    await pressButton('Add to calendar');

    expect(await screen.findByText('Allow Engawa to use your calendar in Settings.')).toBeOnTheScreen();
  });

  it('sets a reminder 30 minutes ahead', async () => {
    const notifier = createFakeNotifier();

    const { thread } = await openMeeting({ startsAt: MORNING }, { notifier });

    await waitFor(() =>
      expect(notifier.state.reminders).toMatchObject([
        { fireAt: new Date('2099-01-13T09:30').getTime(), url: `engawa://threads/${thread.id}` },
      ]),
    );
  });

  it('loses its reminder when it is cancelled', async () => {
    const notifier = createFakeNotifier();
    await openMeeting({ startsAt: MORNING }, { notifier });
    await waitFor(() => expect(notifier.state.reminders).toHaveLength(1));

    await pressButton('Cancel meeting');
    await confirmAction('Cancel this meeting?', 'Cancel meeting');

    await waitFor(() => expect(notifier.state.reminders).toEqual([]));
  });
});
