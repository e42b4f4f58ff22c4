import { screen, waitFor } from '@testing-library/react-native';
import { setDoc, setLogLevel } from 'firebase/firestore';
import { writeMessage } from '../../../mobile/src/data/chat/writeMessage';
import { addOutboxEntry, useOutboxStore } from '../../../mobile/src/stores/outboxStore';
import { confirmAction, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createChat, createMessage, listMessageBodies } from '../../support/chat';
import { renderApp, restartApp } from '../../support/renderApp';
import { findMessageList, openChat, sendText } from './chatSteps';

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return { ...firestore, setDoc: jest.fn(firestore.setDoc) };
});

// The SDK warns of every write that the rules refuse.
setLogLevel('error');

/** Sends "Hello" and closes the app before the write leaves the device. */
async function interruptMessage() {
  const chat = await createChat(backendContext);
  await openChat(chat.student.id, chat.thread.id);
  jest.mocked(setDoc).mockReturnValueOnce(new Promise(() => undefined));
  await sendText('Hello');
  await screen.findByText('Sending');
  await restartApp({ url: `engawa://threads/${chat.thread.id}` });
  return { ...chat, messageList: await findMessageList() };
}

describe('the outbox', () => {
  it('shows a message as not sent when the app restarted first', async () => {
    const { messageList } = await interruptMessage();

    expect(await messageList.findByText('Hello')).toBeOnTheScreen();
    expect(messageList.getByText('Not sent')).toBeOnTheScreen();
  });

  it('delivers a failed message on Try again', async () => {
    const { thread } = await interruptMessage();

    await pressButton('Try again');

    await waitFor(async () => expect(await listMessageBodies(backendContext, thread.id)).toEqual(['Hello']));
  });

  it('discards a failed message on Delete', async () => {
    const { messageList } = await interruptMessage();

    await pressButton('Delete');
    await confirmAction('Delete this message?', 'Delete');

    await waitFor(() => expect(messageList.queryByText('Hello')).not.toBeOnTheScreen());
  });

  it('keeps a message that the rules refuse, and says why', async () => {
    const { student, thread } = await createChat(backendContext);
    const messageList = await openChat(student.id, thread.id);
    const { setDoc: sendWrite } = jest.requireActual('firebase/firestore');
    jest.mocked(setDoc).mockImplementationOnce(async (reference, fields) => {
      await backendContext.firestore
        .doc(`threads/${thread.id}`)
        .update({ isOpen: false, closureReason: 'blocked' });
      return sendWrite(reference, fields);
    });

    await sendText('Hello');

    expect(await messageList.findByText('Not sent')).toBeOnTheScreen();
    expect(screen.getByText('This chat takes no more messages.')).toBeOnTheScreen();
  });

  it('drops an entry whose acknowledgement was lost', async () => {
    const { student, thread } = await createChat(backendContext);
    const { id, body } = await createMessage(backendContext, thread, student);
    await renderApp({ userId: student.id });
    addOutboxEntry({
      id,
      threadId: thread.id,
      body,
      imageFile: null,
      imageKey: null,
      createdAt: 0,
      status: 'sending',
    });

    await restartApp({ url: `engawa://threads/${thread.id}` });

    expect(await (await findMessageList()).findAllByText(body)).toHaveLength(1);
    await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));
  });

  it('stores one message when a retry follows a lost acknowledgement', async () => {
    const { student, thread } = await createChat(backendContext);
    const { backend } = await renderApp({ userId: student.id });
    const message = {
      id: 'retried',
      senderId: student.id,
      senderRole: student.role,
      body: 'Hello',
      imageKey: null,
    };
    await writeMessage(backend.firestore, thread.id, message);

    await writeMessage(backend.firestore, thread.id, message);

    expect(await listMessageBodies(backendContext, thread.id)).toEqual(['Hello']);
  });
});
