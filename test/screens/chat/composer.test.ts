import { MAX_MESSAGE_LENGTH } from '@engawa/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createChat, listMessageBodies } from '../../support/chat';
import { createFakeNotifier } from '../../support/notifications';
import { restartApp } from '../../support/renderApp';
import { openChat, sendText } from './chatSteps';

async function openStudentChat(options = {}) {
  const chat = await createChat(backendContext);
  await openChat(chat.student.id, chat.thread.id, options);
  return chat;
}

function waitForBodies(threadId: string, expectedBodies: string[]) {
  return waitFor(async () =>
    expect(await listMessageBodies(backendContext, threadId)).toEqual(expectedBodies),
  );
}

describe('the composer', () => {
  it('sends one message for a double tap', async () => {
    const { thread } = await openStudentChat();
    await fillField('Message', 'Once');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    // One act() delivers both taps before the render that disables the button.
    act(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });
    await sendText('Next');

    await waitForBodies(thread.id, ['Once', 'Next']);
  });

  it('sends nothing when Enter confirms a Japanese conversion', async () => {
    await openStudentChat();
    await fillField('Message', '就職');

    fireEvent(screen.getByLabelText('Message'), 'keyPress', { nativeEvent: { key: 'Enter' } });
    fireEvent(screen.getByLabelText('Message'), 'submitEditing');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('就職');
  });

  it('disables Send for only white space', async () => {
    await openStudentChat();

    await fillField('Message', ' \n　');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('sends 4,000 characters that take two code units each', async () => {
    const { thread } = await openStudentChat();
    const text = '𠮷'.repeat(MAX_MESSAGE_LENGTH);

    await sendText(text);

    await waitForBodies(thread.id, [text]);
  });

  it('marks a draft over the limit and disables Send', async () => {
    await openStudentChat();

    await fillField('Message', 'あ'.repeat(MAX_MESSAGE_LENGTH + 1));

    expect(screen.getByText('4,001 / 4,000 · 1 over')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps its draft across a restart', async () => {
    const { thread } = await openStudentChat();
    await fillField('Message', 'Unfinished');

    await restartApp({ url: `engawa://threads/${thread.id}` });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Unfinished');
  });

  it('is filled by a suggested question', async () => {
    await openStudentChat();

    await pressButton('How does hiring work?');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('How does hiring work?');
  });

  it('suggests no questions to a recruiter', async () => {
    const { recruiter, thread } = await createChat(backendContext);

    await openChat(recruiter.id, thread.id);

    expect(screen.queryByText('How does hiring work?')).not.toBeOnTheScreen();
  });

  it('asks for notification permission after the first message', async () => {
    const notifier = createFakeNotifier({ permission: 'undetermined' });
    await openStudentChat({ services: { notifier } });

    await sendText('Hello');

    await waitFor(() => expect(notifier.state.dialogCount).toBe(1));
  });
});
