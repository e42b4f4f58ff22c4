import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/appSteps';
import { backendContext } from '../support/backendContext';
import { createParties } from '../support/interests';
import { createFakeNotifier } from '../support/notifications';
import { renderApp } from '../support/renderApp';
import { devServer } from '../support/testBackend';

/** Launches the user's app by a tap on the latest push that they were sent. */
async function launchFromLatestPush(userId: string) {
  const push = (await devServer.listPushes(userId)).at(-1)!;
  await renderApp({ userId, services: { notifier: createFakeNotifier({ launchUrl: push.url }) } });
}

it('check 7: an offer arrives with a push, and accepting it opens the chat for both', async () => {
  const { student, recruiter } = await createParties(backendContext);
  await renderApp({ userId: recruiter.id, url: `engawa://students/${student.id}` });
  await pressButton('Send offer');
  await fillField('Message', 'We liked your festival video.');
  await pressButton('Send offer');
  await screen.findByText('Offer sent');

  await launchFromLatestPush(student.id);
  await screen.findByRole('tab', { name: 'Received offers', selected: true });
  await screen.findByText('We liked your festival video.');
  await pressButton('Accept');
  expect(await screen.findByText(/You accepted the offer/)).toBeOnTheScreen();

  await launchFromLatestPush(recruiter.id);
  expect(await screen.findByText(/They accepted your offer/)).toBeOnTheScreen();
});
