import { expect, it } from 'vitest';
import { buildUpNextItems } from './buildUpNextItems';

const NOW = new Date('2027-01-11T09:00:00+09:00');

function listItemIds(sources: object) {
  const items = buildUpNextItems(
    { meetings: [], events: [], postings: [], pendingOffers: [], ...sources },
    NOW,
  );
  return items.map(({ id }) => id);
}

it('orders every kind by date, with a deadline at the end of its day in Japan', () => {
  const itemIds = listItemIds({
    meetings: [{ id: 'meeting', startsAt: Date.parse('2027-01-15T10:00:00+09:00') }],
    events: [{ id: 'event', startsAt: Date.parse('2027-01-14T19:00:00+09:00') }],
    postings: [{ id: 'posting', deadline: '2027-01-14' }],
    pendingOffers: [{ id: 'offer', expiresAt: Date.parse('2027-01-12T12:00:00+09:00') }],
  });

  expect(itemIds).toEqual(['offer', 'event', 'posting', 'meeting']);
});

it('leaves out an offer that has more than a week left', () => {
  const pendingOffers = [{ id: 'offer', expiresAt: Date.parse('2027-01-18T09:00:01+09:00') }];

  expect(listItemIds({ pendingOffers })).toEqual([]);
});
