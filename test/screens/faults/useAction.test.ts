import { DomainError } from '@engawa/core';
import { REQUEST_TIMEOUT_MS, sendRequest } from '../../../mobile/src/data/sendRequest';
import { useAction } from '../../../mobile/src/data/useAction';
import { dismissSnackbar, useFeedbackStore } from '../../../mobile/src/stores/feedbackStore';
import { useSessionStore } from '../../../mobile/src/stores/sessionStore';
import { advanceTimers, renderDataHook, runAndRender } from './renderDataHook';

const BUSY_ERROR = new DomainError('unavailable', 'overloaded');

function getSnackbar() {
  return useFeedbackStore.getState().snackbar;
}

function renderAction(performAction: jest.Mock) {
  const { result } = renderDataHook(() => useAction<string>(performAction));
  return { result, run: (input: string) => runAndRender(() => result.current.run(input)) };
}

function createHangingAction() {
  return jest.fn(() => sendRequest(() => new Promise(() => undefined)));
}

function logOut() {
  return runAndRender(() =>
    useSessionStore.setState(({ logoutCount }) => ({ logoutCount: logoutCount + 1 })),
  );
}

beforeEach(dismissSnackbar);

it('runs once for two taps in one frame', async () => {
  const performAction = jest.fn().mockResolvedValue(undefined);
  const { result } = renderAction(performAction);

  await runAndRender(() => ['first', 'second'].forEach((input) => result.current.run(input)));

  expect(performAction.mock.calls).toEqual([['first']]);
});

it('stays pending until the timeout, then offers Retry', async () => {
  const { result, run } = renderAction(createHangingAction());
  await run('input');
  expect(result.current.isPending).toBe(true);

  await advanceTimers(REQUEST_TIMEOUT_MS);

  expect(result.current.isPending).toBe(false);
  expect(getSnackbar()).toMatchObject({ message: 'Busy, try again shortly', action: { label: 'Retry' } });
});

it('repeats the input on Retry', async () => {
  const performAction = jest.fn().mockRejectedValueOnce(BUSY_ERROR);
  await renderAction(performAction).run('input');

  await runAndRender(getSnackbar()!.action!.onPress);

  expect(performAction.mock.calls).toEqual([['input'], ['input']]);
});

it('offers no Retry for a refusal', async () => {
  await renderAction(jest.fn().mockRejectedValue(new DomainError('event_full', 'no seat'))).run('input');

  expect(getSnackbar()).toMatchObject({ message: 'The last seat has been taken.', action: undefined });
});

it('withdraws Retry at the next run, so that it cannot repeat the older input', async () => {
  const { run } = renderAction(jest.fn().mockRejectedValueOnce(BUSY_ERROR));
  await run('older input');

  await run('newer input');

  expect(getSnackbar()).toBeNull();
});

it("does not run one account's Retry as the next account", async () => {
  const performAction = jest.fn().mockRejectedValueOnce(BUSY_ERROR);
  await renderAction(performAction).run('input');
  const retry = getSnackbar()!.action!.onPress;

  await logOut();
  await runAndRender(retry);

  expect(performAction).toHaveBeenCalledTimes(1);
});

it('shows no failure that arrives after a logout', async () => {
  await renderAction(createHangingAction()).run('input');

  await logOut();
  await advanceTimers(REQUEST_TIMEOUT_MS);

  expect(getSnackbar()).toBeNull();
});
