import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, findSelectedTab, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createChat, createMessage } from '../../support/chat';
import { createCompany, createStudent, createThread } from '../../support/creators';
import { setIsOnline } from '../../support/mocks/netInfo';
import { createFakeNotifier } from '../../support/notifications';
import { renderApp, restartApp } from '../../support/renderApp';
import { findMessageList } from './chatSteps';

const TALK_URL = 'engawa://talk';

describe('Talk', () => {
  it('leads from an empty list to Search', async () => {
    const student = await createStudent(backendContext);
    await renderApp({ userId: student.id, url: TALK_URL });

    await pressButton('Find companies');

    expect(await findSelectedTab(/Search/)).toBeOnTheScreen();
  });

  it('lists the thread with the latest message first', async () => {
    const { student } = await createChat(backendContext);
    const company = await createCompany(backendContext, { name: 'Kumo Works' });
    await createThread(backendContext, { company, student });

    await renderApp({ userId: student.id, url: TALK_URL });

    const names = await screen.findAllByText(/Aoba Robotics|Kumo Works/);
    expect(names.map(({ props }) => props.children)).toEqual(['Kumo Works', 'Aoba Robotics']);
  });

  it('previews a message as it arrives', async () => {
    const { student, recruiter, thread } = await createChat(backendContext);
    await renderApp({ userId: student.id, url: TALK_URL });
    await screen.findByText("You're matched. Say hello!");

    await createMessage(backendContext, thread, recruiter, { body: 'Welcome' });

    expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  });

  it("marks the user's own last message", async () => {
    const { student, thread } = await createChat(backendContext);
    await createMessage(backendContext, thread, student, { body: 'Thank you' });

    await renderApp({ userId: student.id, url: TALK_URL });

    expect(await screen.findByText('You: Thank you')).toBeOnTheScreen();
  });

  it('shows an unsent draft in place of the last message', async () => {
    const { student } = await createChat(backendContext);
    await renderApp({ userId: student.id, url: TALK_URL });
    await pressButton(/Aoba Robotics/);

    await fillField('Message', 'I also wanted to ask');
    await pressButton('Back');

    expect(await screen.findByText('Draft I also wanted to ask')).toBeOnTheScreen();
  });

  it('clears the row, the tab badge and the app icon when the last unread message is read', async () => {
    const { student, recruiter, thread } = await createChat(backendContext);
    await createMessage(backendContext, thread, recruiter);
    const notifier = createFakeNotifier();
    await renderApp({ userId: student.id, url: TALK_URL, services: { notifier } });
    await screen.findByLabelText('1 unread message');
    await screen.findByLabelText('Talk, 1');
    await waitFor(() => expect(notifier.state.badgeCount).toBe(1));

    await pressButton(/Aoba Robotics/);
    await waitFor(() => expect(notifier.state.badgeCount).toBe(0));
    await pressButton('Back');

    expect(await screen.findByLabelText('Talk')).toBeOnTheScreen();
    expect(screen.queryByLabelText('1 unread message')).not.toBeOnTheScreen();
  });

  it('opens a saved chat after a launch without a network', async () => {
    const { student, recruiter, thread } = await createChat(backendContext);
    await createMessage(backendContext, thread, recruiter, { body: 'Saved message' });
    await renderApp({ userId: student.id, url: TALK_URL });
    await pressButton(/Aoba Robotics/);
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('engawa.queries')).toContain('"body":"Saved message"'),
    );

    setIsOnline(false);
    await restartApp({ url: TALK_URL });
    await pressButton(/Aoba Robotics/);

    expect(await (await findMessageList()).findByText('Saved message')).toBeOnTheScreen();
  });
});
