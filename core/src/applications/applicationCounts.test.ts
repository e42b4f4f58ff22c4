import { mapValues } from 'es-toolkit/object';
import { describe, expect, it } from 'vitest';
import {
  countNewApplications,
  findMostAppliedPostingId,
  getStatusCounts,
  sortByApplicationCounts,
  type StatusCounts,
} from './applicationCounts';

function buildCounts(countsByPostingId: Record<string, Partial<StatusCounts>>) {
  return {
    countsByPostingId: mapValues(countsByPostingId, (statusCounts, postingId) => ({
      ...getStatusCounts(null, postingId),
      ...statusCounts,
    })),
  };
}

describe('countNewApplications', () => {
  it('sums the submitted applications of every posting', () => {
    expect(countNewApplications(buildCounts({ a: { submitted: 2, offer: 1 }, b: { submitted: 1 } }))).toBe(3);
  });
});

describe('sortByApplicationCounts', () => {
  it('orders by new applications, then by all applications, then as given', () => {
    const postings = ['newer', 'older', 'decided', 'unread'].map((id) => ({ id }));
    const counts = buildCounts({ decided: { rejected: 5 }, unread: { submitted: 1 } });

    const sortedIds = sortByApplicationCounts(postings, counts).map(({ id }) => id);

    expect(sortedIds).toEqual(['unread', 'decided', 'newer', 'older']);
  });
});

describe('findMostAppliedPostingId', () => {
  it('returns the posting with the most new applications', () => {
    expect(findMostAppliedPostingId(buildCounts({ a: { reviewing: 9 }, b: { submitted: 1 } }))).toBe('b');
  });

  it.each([null, buildCounts({ a: {} })])('returns undefined without applications: %j', (counts) => {
    expect(findMostAppliedPostingId(counts)).toBeUndefined();
  });
});
