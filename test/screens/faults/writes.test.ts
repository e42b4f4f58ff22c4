import { QueryClient } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useFeedbackStore } from '../../../mobile/src/stores/feedbackStore';
import { fillField, pressButton, submitPhoneNumber, findSelectedTab } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createStudent } from '../../support/creators';
import { setIsOnline } from '../../support/mocks/netInfo';
import { renderApp } from '../../support/renderApp';
import { ACCOUNT_SCENARIOS } from './accountScenarios';
import { EDIT_SCENARIOS } from './editScenarios';
import { clearFault, injectFault } from './networkFaults';
import { TYPED_TEXT } from './scenarioSteps';
import { WRITE_SCENARIOS } from './writeScenarios';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  runTransaction: jest.fn(),
}));

const BUSY_TEXT = 'Busy, try again shortly';
const OFFLINE_TEXT = "You're offline. Connect and try again.";
const OFFLINE_BANNER = "You're offline. Showing what was saved.";
const mountSpy = jest.spyOn(QueryClient.prototype, 'mount');

/** Also waits for the actions that have no visible result. */
function waitUntilActionsSettle() {
  const queryClient = mountSpy.mock.contexts.at(-1) as QueryClient;
  return waitFor(() => expect(queryClient.isMutating()).toBe(0));
}

/** The snackbar is rendered last, after any Retry of a section that could not load offline. */
function pressRetry(label: string) {
  fireEvent.press(screen.getAllByText(label).at(-1)!);
}

async function waitForBusyText(onFailure: jest.Mock) {
  await waitFor(() => expect(onFailure).toHaveBeenCalled());
  await waitUntilActionsSettle();
  await screen.findByText(BUSY_TEXT);
}

// One launch takes each write through every fault, because a launch costs more than all of them.
it.each(Object.entries({ ...WRITE_SCENARIOS, ...EDIT_SCENARIOS, ...ACCOUNT_SCENARIOS }))(
  'stores %s once when the network drops during, before and after the request',
  async (_name, { channel, openScreen, submit, fieldLabel, retryLabel = 'Retry', successText }) => {
    const storedQuery = await openScreen();
    if (fieldLabel) await fillField(fieldLabel, TYPED_TEXT);

    const onLostRequest = injectFault(channel, 'request_lost');
    await submit();
    await waitForBusyText(onLostRequest);

    clearFault();
    setIsOnline(false);
    pressRetry(retryLabel);
    await screen.findByText(retryLabel === 'Retry' ? OFFLINE_TEXT : OFFLINE_BANNER);
    setIsOnline(true);
    if (fieldLabel) expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();

    const onRefusal = injectFault(channel, 'status_503');
    pressRetry(retryLabel);
    await waitForBusyText(onRefusal);
    expect((await storedQuery.get()).size).toBe(0);

    const onLostResponse = injectFault(channel, 'response_lost');
    pressRetry(retryLabel);
    await waitForBusyText(onLostResponse);

    clearFault();
    pressRetry(retryLabel);
    await waitUntilActionsSettle();
    expect(useFeedbackStore.getState().snackbar?.kind).not.toBe('failure');
    expect(await screen.findAllByText(successText)).not.toHaveLength(0);
    expect((await storedQuery.get()).size).toBe(1);
  },
);

it('logs in with the same code after the response to it is lost', async () => {
  const { phone } = await createStudent(backendContext);
  await renderApp();
  await pressButton(/Log in/);
  const code = await submitPhoneNumber(phone);

  const onLostResponse = injectFault('verifyCode', 'response_lost');
  await fillField('6-digit code', code);
  await waitForBusyText(onLostResponse);
  clearFault();
  await pressButton('Retry');

  expect(await findSelectedTab(/^Search/)).toBeOnTheScreen();
});
