import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createChat, createMessage, createReadState } from '../../support/chat';
import { createRecruiter } from '../../support/creators';
import { generateStorageKey } from '../../support/media';
import { renderApp } from '../../support/renderApp';
import { openChat } from './chatSteps';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

describe('a chat', () => {
  it('marks a message as read when the other side reads it', async () => {
    const { student, recruiter, thread } = await createChat(backendContext);
    const { sentAt, body } = await createMessage(backendContext, thread, student);
    const messageList = await openChat(student.id, thread.id);
    await messageList.findByText(body);
    expect(messageList.queryByText('Read')).not.toBeOnTheScreen();

    await createReadState(backendContext, thread, recruiter.id, sentAt);

    expect(await messageList.findByText('Read')).toBeOnTheScreen();
  });

  it('names the colleague who wrote a message', async () => {
    const { company, recruiter, thread } = await createChat(backendContext);
    const colleague = await createRecruiter(backendContext, {
      companyId: company.id,
      displayName: 'Nao Fujii',
    });
    await createMessage(backendContext, thread, { id: colleague.id, role: 'recruiter' });

    const messageList = await openChat(recruiter.id, thread.id);

    expect(await messageList.findByText('Nao Fujii')).toBeOnTheScreen();
  });

  it('opens a link on a tap', async () => {
    const { student, recruiter, thread } = await createChat(backendContext);
    await createMessage(backendContext, thread, recruiter, { body: 'See https://aoba.example/jobs' });
    const messageList = await openChat(student.id, thread.id);
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

    fireEvent.press(await messageList.findByRole('link'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://aoba.example/jobs');
  });

  it('copies a message after a long press', async () => {
    const { student, recruiter, thread } = await createChat(backendContext);
    await createMessage(backendContext, thread, recruiter, { body: '<b>&"</b>' });
    const messageList = await openChat(student.id, thread.id);

    fireEvent(await messageList.findByText('<b>&"</b>'), 'longPress');
    await pressButton('Copy');

    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith('<b>&"</b>');
  });

  it('opens an image in the viewer', async () => {
    const { student, recruiter, thread } = await createChat(backendContext);
    await createMessage(backendContext, thread, recruiter, {
      body: '',
      imageKey: generateStorageKey('threads', thread.id),
    });
    await openChat(student.id, thread.id);

    await pressButton('Open photo');

    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  it('leads from the header to the company', async () => {
    const { company, student, thread } = await createChat(backendContext);
    await openChat(student.id, thread.id);

    await pressButton(/Aoba Robotics/);

    expect(await screen.findByText(company.overview)).toBeOnTheScreen();
  });

  it('skips a malformed message and shows the rest', async () => {
    const warningSpy = jest.spyOn(console, 'warn').mockImplementation();
    const { student, recruiter, thread } = await createChat(backendContext);
    await createMessage(backendContext, thread, recruiter, { body: 'Valid' });
    await backendContext.firestore.collection(`threads/${thread.id}/messages`).add({ sentAt: new Date() });

    const messageList = await openChat(student.id, thread.id);

    expect(await messageList.findByText('Valid')).toBeOnTheScreen();
    warningSpy.mockRestore();
  });

  it.each([
    ['missing', (studentId: string) => `missing_${studentId}`, 'This is no longer available.'],
    ["another pair's", () => 'company_student', "You don't have access to this."],
  ])('explains a link whose threadId is %s', async (_description, buildThreadId, expectedText) => {
    const { student } = await createChat(backendContext);

    await renderApp({ userId: student.id, url: `engawa://threads/${buildThreadId(student.id)}` });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a deleted user', () => {
  it("replaces the student's name and text", async () => {
    const { student, recruiter, thread } = await createChat(backendContext, { studentName: '' });
    await createMessage(backendContext, thread, student, { body: '', isDeleted: true });

    const messageList = await openChat(recruiter.id, thread.id);

    expect(await messageList.findByText('This message was deleted')).toBeOnTheScreen();
    expect(screen.getByText('deleted user')).toBeOnTheScreen();
  });

  it('replaces the name of a recruiter without a document', async () => {
    const { student, thread } = await createChat(backendContext);
    await createMessage(
      backendContext,
      thread,
      { id: 'gone', role: 'recruiter' },
      { body: '', isDeleted: true },
    );

    const messageList = await openChat(student.id, thread.id);

    expect(await messageList.findByText('deleted user')).toBeOnTheScreen();
  });

  it('removes the composer from the open chat', async () => {
    const { recruiter, thread } = await createChat(backendContext);
    await openChat(recruiter.id, thread.id);

    await backendContext.firestore
      .doc(`threads/${thread.id}`)
      .update({ isOpen: false, closureReason: 'student_deleted' });

    await waitFor(() => expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen());
  });
});
