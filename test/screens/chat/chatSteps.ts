import { screen, within } from '@testing-library/react-native';
import { fillField, pressButton } from '../../support/appSteps';
import { renderApp } from '../../support/renderApp';

/** The Talk list behind the chat can hold the same text, so queries start here. */
export async function findMessageList() {
  return within(await screen.findByTestId('message-list'));
}

/** Launches the app into the thread, and returns the queries of its message list. */
export async function openChat(
  userId: string,
  threadId: string,
  options: Parameters<typeof renderApp>[0] = {},
) {
  await renderApp({ userId, url: `engawa://threads/${threadId}`, ...options });
  return findMessageList();
}

export async function sendText(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}
