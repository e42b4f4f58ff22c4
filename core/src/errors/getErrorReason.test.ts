import { expect, it } from 'vitest';
import { DomainError } from './DomainError';
import { getErrorReason } from './getErrorReason';

it('returns the reason of a DomainError', () => {
  expect(getErrorReason(new DomainError('event_full', 'event is full'))).toBe('event_full');
});

it.each([
  ['functions/unavailable', 'unavailable'],
  ['functions/internal', 'unavailable'],
  ['functions/deadline-exceeded', 'unavailable'],
  ['auth/network-request-failed', 'unavailable'],
  ['permission-denied', 'forbidden'],
  ['data-loss', 'unknown'],
])('classifies the SDK code %s as %s', (code, expectedReason) => {
  expect(getErrorReason(Object.assign(new Error('failed'), { code }))).toBe(expectedReason);
});
