import { DomainError } from '@engawa/core';
import { REQUEST_TIMEOUT_MS } from '../../../mobile/src/data/sendRequest';
import { useLiveQuery } from '../../../mobile/src/data/useLiveQuery';
import { advanceTimers, renderDataHook, runAndRender, switchNetwork } from './renderDataHook';

function renderLiveQuery() {
  const listeners: { onData: (data: string) => void; onError: (error: unknown) => void; stop: jest.Mock }[] =
    [];
  const hook = renderDataHook(
    (key: string) =>
      useLiveQuery<string>({
        queryKey: [key],
        listen(onData, onError) {
          const stop = jest.fn();
          listeners.push({ onData, onError, stop });
          return stop;
        },
      }),
    'first',
  );
  return {
    ...hook,
    countActiveListeners: () => listeners.filter(({ stop }) => stop.mock.calls.length === 0).length,
    emitData: (data: string) => runAndRender(() => listeners.at(-1)!.onData(data)),
    emitError: (error: unknown) => runAndRender(() => listeners.at(-1)!.onError(error)),
  };
}

describe('the timeout', () => {
  it('fails a listener that stays silent', async () => {
    const { result } = renderLiveQuery();

    await advanceTimers(REQUEST_TIMEOUT_MS);

    expect(result.current.error).toMatchObject({ reason: 'unavailable' });
  });

  it('ends with the first result', async () => {
    const { result, emitData } = renderLiveQuery();

    await emitData('value');
    await advanceTimers(REQUEST_TIMEOUT_MS);

    expect(result.current).toMatchObject({ data: 'value', error: null });
  });

  it('is replaced by a late result', async () => {
    const { result, emitData } = renderLiveQuery();
    await advanceTimers(REQUEST_TIMEOUT_MS);

    await emitData('late value');

    expect(result.current).toMatchObject({ data: 'late value', error: null });
  });

  it('does not count the time without a network', async () => {
    const { result } = renderLiveQuery();
    await switchNetwork(false);
    await advanceTimers(REQUEST_TIMEOUT_MS);
    expect(result.current.error).toMatchObject({ reason: 'offline' });

    await switchNetwork(true);

    expect(result.current.error).toBeNull();
  });

  it('starts again with refetch, on one new listener', async () => {
    const { result, countActiveListeners } = renderLiveQuery();
    await advanceTimers(REQUEST_TIMEOUT_MS);

    await runAndRender(result.current.refetch);
    expect([result.current.error, countActiveListeners()]).toEqual([null, 1]);
    await advanceTimers(REQUEST_TIMEOUT_MS);

    expect(result.current.error).toMatchObject({ reason: 'unavailable' });
  });
});

describe('a failed listener', () => {
  it('keeps its data', async () => {
    const { result, emitData, emitError } = renderLiveQuery();
    const error = new DomainError('unavailable', 'overloaded');
    await emitData('value');

    await emitError(error);

    expect(result.current).toMatchObject({ data: 'value', error });
  });

  it('removes its data from the cache when access is lost', async () => {
    const { result, queryClient, emitData, emitError } = renderLiveQuery();
    await emitData('private value');

    await emitError(new DomainError('forbidden', 'rules refused the listener'));
    await runAndRender(result.current.refetch);

    expect([result.current.data, queryClient.getQueryData(['first'])]).toEqual([undefined, undefined]);
  });

  it('does not pass its error to a later listener of the same key', async () => {
    const { result, rerender, emitError } = renderLiveQuery();
    await emitError(new Error('failed'));

    rerender('second');
    rerender('first');

    expect(result.current.error).toBeNull();
  });
});

it("shows nothing of the previous key's data", async () => {
  const { result, rerender, emitData } = renderLiveQuery();
  await emitData('value');

  rerender('second');

  expect(result.current.data).toBeUndefined();
});

it('leaves no listener after a key change and an unmount', () => {
  const { rerender, unmount, countActiveListeners } = renderLiveQuery();

  rerender('second');
  unmount();

  expect(countActiveListeners()).toBe(0);
});
