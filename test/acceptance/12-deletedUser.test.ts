import { screen } from '@testing-library/react-native';
import { confirmAction, pressButton } from '../support/appSteps';
import { backendContext } from '../support/backendContext';
import { createChat, createMessage } from '../support/chat';
import { renderApp } from '../support/renderApp';

it('check 12: after a student deletes their account, the recruiter\'s thread shows "deleted user"', async () => {
  const { student, recruiter, thread } = await createChat(backendContext);
  await createMessage(backendContext, thread, student, { body: 'My question about hiring' });
  await renderApp({ userId: student.id, url: 'engawa://account' });
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await confirmAction('Delete your account?', 'Delete for good');
  await screen.findByRole('button', { name: 'Try it' });

  await renderApp({ userId: recruiter.id, url: `engawa://threads/${thread.id}` });

  expect(await screen.findByText('deleted user')).toBeOnTheScreen();
  expect(await screen.findByText('This message was deleted')).toBeOnTheScreen();
  expect(screen.queryByText('My question about hiring')).toBeNull();
});
