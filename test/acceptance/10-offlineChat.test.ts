import { screen, waitFor } from '@testing-library/react-native';
import { openChat } from '../screens/chat/chatSteps';
import { fillField, pressButton } from '../support/appSteps';
import { backendContext } from '../support/backendContext';
import { createChat, listMessageBodies } from '../support/chat';
import { setIsOnline } from '../support/mocks/netInfo';

const BANNER_TEXT = "You're offline. Showing what was saved.";

it('check 10: an offline chat shows a banner and disables Send until it reconnects', async () => {
  const { student, thread } = await createChat(backendContext);
  await openChat(student.id, thread.id);
  await fillField('Message', 'Hello');

  setIsOnline(false);
  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  setIsOnline(true);
  await pressButton('Send');
  expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  await waitFor(async () => expect(await listMessageBodies(backendContext, thread.id)).toEqual(['Hello']));
});
