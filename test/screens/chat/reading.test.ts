import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { runTransaction } from 'firebase/firestore';
import { ScrollView } from 'react-native';
import { pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createChat, createMessage, readThread } from '../../support/chat';
import { openChat } from './chatSteps';

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return { ...firestore, runTransaction: jest.fn(firestore.runTransaction) };
});

afterEach(() => focusManager.setFocused(undefined));

function scrollTo(offset: number) {
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 2_000 },
      layoutMeasurement: { width: 400, height: 600 },
    },
  });
}

function scrollUp() {
  scrollTo(1_400);
  scrollTo(1_000);
}

async function openStudentChat() {
  const { student, recruiter, thread } = await createChat(backendContext);
  await openChat(student.id, thread.id);

  /** Resolves when the chat has rendered the message and the trigger has counted it. */
  async function receiveMessage() {
    jest.mocked(runTransaction).mockClear();
    await createMessage(backendContext, thread, recruiter, { body: 'Incoming' });
    await screen.findAllByText('Incoming', { includeHiddenElements: true });
    await waitFor(async () =>
      expect((await readThread(backendContext, thread.id)).lastMessage).not.toBeNull(),
    );
  }

  const waitForUnreadCount = (expectedCount: number) =>
    waitFor(async () =>
      expect((await readThread(backendContext, thread.id)).studentUnreadCount).toBe(expectedCount),
    );
  return { receiveMessage, waitForUnreadCount };
}

describe('an incoming message', () => {
  it('is read while the chat is in view', async () => {
    const { receiveMessage, waitForUnreadCount } = await openStudentChat();

    await receiveMessage();

    await waitForUnreadCount(0);
    expect(runTransaction).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['the chat is behind another screen', () => pressButton(/Aoba Robotics/)],
    ['the app is in the background', () => Promise.resolve(focusManager.setFocused(false))],
    ['older messages are in view', () => Promise.resolve(scrollUp())],
  ])('stays unread while %s', async (_description, leaveLatestMessage) => {
    const { receiveMessage, waitForUnreadCount } = await openStudentChat();
    await leaveLatestMessage();

    await receiveMessage();

    await waitForUnreadCount(1);
    expect(runTransaction).not.toHaveBeenCalled();
  });

  it('is read on returning to the foreground', async () => {
    const { receiveMessage, waitForUnreadCount } = await openStudentChat();
    focusManager.setFocused(false);
    await receiveMessage();

    focusManager.setFocused(true);

    await waitForUnreadCount(0);
  });

  it('is read after a tap on New messages', async () => {
    const { receiveMessage, waitForUnreadCount } = await openStudentChat();
    scrollUp();
    await receiveMessage();

    await pressButton('New messages');

    await waitForUnreadCount(0);
  });
});

describe('when the keyboard shrinks the list', () => {
  const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd);

  function shrinkList() {
    scrollToEnd.mockClear();
    fireEvent(screen.getByTestId('message-list'), 'layout', {
      nativeEvent: { layout: { width: 400, height: 300 } },
    });
  }

  it('keeps the last message in view', async () => {
    await openStudentChat();

    shrinkList();

    expect(scrollToEnd).toHaveBeenCalled();
  });

  it('keeps the position of a reader of older messages', async () => {
    await openStudentChat();
    scrollUp();

    shrinkList();

    expect(scrollToEnd).not.toHaveBeenCalled();
  });
});
