import { dehydrate, QueryClient } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { serializeCache } from './queryCache';

function serializeClient(queryClient: QueryClient) {
  const serializedCache = serializeCache({ buster: '', timestamp: 0, clientState: dehydrate(queryClient) });
  queryClient.clear();
  return serializedCache;
}

it('saves only the first page of a paged query', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['list'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  const { queries } = JSON.parse(serializeClient(queryClient)).clientState;

  expect(queries[0].state.data).toEqual({ pages: ['first'], pageParams: [null] });
});

it('keeps the newest queries that fit in 1 MB', () => {
  const queryClient = new QueryClient();
  range(10).forEach((index) =>
    queryClient.setQueryData([index], 'あ'.repeat(100_000), { updatedAt: index + 1 }),
  );

  const serializedCache = serializeClient(queryClient);

  expect(Buffer.byteLength(serializedCache)).toBeLessThan(1_000_000);
  expect(JSON.parse(serializedCache).clientState.queries).toMatchObject([
    { queryKey: [9] },
    { queryKey: [8] },
    { queryKey: [7] },
  ]);
});
