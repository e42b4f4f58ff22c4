import { QueryClient } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useFeedbackStore } from '../../../mobile/src/stores/feedbackStore';
import { fillField } from '../../support/appSteps';
import { setIsOnline } from '../../support/mocks/netInfo';
import { clearFault, injectFault } from './networkFaults';
import { TYPED_TEXT, type WriteScenario } from './scenarioSteps';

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

export async function waitForBusyText(onFailure: jest.Mock) {
  await waitFor(() => expect(onFailure).toHaveBeenCalled());
  await waitUntilActionsSettle();
  await screen.findByText(BUSY_TEXT);
}

/** One launch takes the write through every fault, because a launch costs more than all of them. */
export async function expectOneWriteAfterFaults(scenario: WriteScenario) {
  const { channel, openScreen, submit, fieldLabel, retryLabel = 'Retry', successText } = scenario;
  const [initialMatchCount, expectedMatchCount] = scenario.removesMatch ? [1, 0] : [0, 1];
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
  expect((await storedQuery.get()).size).toBe(initialMatchCount);

  const onLostResponse = injectFault(channel, 'response_lost');
  pressRetry(retryLabel);
  if (scenario.changesSession) {
    await waitFor(() => expect(onLostResponse).toHaveBeenCalled());
    clearFault();
    await screen.findAllByText(successText);
  } else {
    await waitForBusyText(onLostResponse);
    clearFault();
    pressRetry(retryLabel);
  }

  await waitUntilActionsSettle();
  expect(useFeedbackStore.getState().snackbar?.kind).not.toBe('failure');
  expect(await screen.findAllByText(successText)).not.toHaveLength(0);
  expect((await storedQuery.get()).size).toBe(expectedMatchCount);
}
