import { range } from 'es-toolkit';
import type { Query, QuerySnapshot } from 'firebase/firestore';
import { z } from 'zod';
import { listenToQuery } from '../../../mobile/src/data/listeners';
import { PAGE_SIZE, useLiveList } from '../../../mobile/src/data/useLiveList';
import { renderDataHook, runAndRender, switchNetwork } from './renderDataHook';

jest.mock('../../../mobile/src/data/listeners');
// A query is reduced to its limit.
jest.mock('firebase/firestore', () => ({ limit: Number, query: (_query: Query, limit: number) => limit }));

const listen = jest.mocked(listenToQuery);

function listRequestedLimits() {
  return listen.mock.calls.map(([itemLimit]) => itemLimit);
}

function emitDocuments(documentCount: number, malformedCount = 0) {
  const docs = range(documentCount).map((index) => ({
    id: String(index),
    ref: { path: `items/${index}` },
    exists: () => true,
    data: () => ({ title: index < malformedCount ? null : 'Item' }),
  }));
  const [, onData] = listen.mock.lastCall!;
  return runAndRender(() => onData({ docs } as unknown as QuerySnapshot));
}

function renderLiveList() {
  listen.mockReset().mockReturnValue(jest.fn());
  const schema = z.object({ title: z.string() });
  const hook = renderDataHook(
    (key: string) => useLiveList({ queryKey: [key], buildQuery: () => ({}) as Query, schema }),
    'first',
  );
  return { ...hook, loadMore: () => runAndRender(hook.result.current.loadMore) };
}

it('doubles its limit for each further page, until a page is short', async () => {
  const { result, loadMore } = renderLiveList();

  for (const documentCount of [20, 40, 45]) {
    await emitDocuments(documentCount);
    await loadMore();
  }

  expect(listRequestedLimits()).toEqual([20, 40, 80]);
  expect([result.current.items?.length, result.current.isLoadingMore]).toEqual([45, false]);
});

it('keeps its items and requests nothing else while a page loads', async () => {
  const { result, loadMore } = renderLiveList();
  await emitDocuments(PAGE_SIZE);

  await loadMore();
  await loadMore();

  expect(listRequestedLimits()).toEqual([20, 40]);
  expect([result.current.items?.length, result.current.isLoadingMore]).toEqual([PAGE_SIZE, true]);
});

it('continues past a page that a malformed document has shortened', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { result, loadMore } = renderLiveList();
  await emitDocuments(PAGE_SIZE, 1);

  await loadMore();

  expect([result.current.items?.length, listRequestedLimits()]).toEqual([19, [20, 40]]);
});

it('repeats a failed page with the same limit', async () => {
  const { loadMore } = renderLiveList();
  await emitDocuments(PAGE_SIZE);
  await loadMore();
  await runAndRender(() => listen.mock.lastCall![2](new Error('failed')));

  await loadMore();

  expect(listRequestedLimits()).toEqual([20, 40, 40]);
});

it('shows no spinner for a page that waits for the network', async () => {
  const { result, loadMore } = renderLiveList();
  await emitDocuments(PAGE_SIZE);
  await switchNetwork(false);

  await loadMore();

  expect([result.current.items?.length, result.current.isLoadingMore]).toEqual([PAGE_SIZE, false]);
});

it("starts from the first page on returning to a key, without the other key's items", async () => {
  const { result, rerender, loadMore } = renderLiveList();
  await emitDocuments(PAGE_SIZE);
  await loadMore();
  rerender('second');
  await emitDocuments(3);

  rerender('first');

  expect([result.current.items?.length, listRequestedLimits().at(-1)]).toEqual([PAGE_SIZE, PAGE_SIZE]);
});
