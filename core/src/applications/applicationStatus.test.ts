import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { ApplicationStatus } from './application';
import {
  canSubmitApplication,
  canWithdrawApplication,
  COMPANY_TRANSITIONS,
  getApplicationStage,
} from './applicationStatus';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1_000 };

function listNextStatuses(status: ApplicationStatus): ApplicationStatus[] {
  return [
    ...COMPANY_TRANSITIONS[status],
    ...(canWithdrawApplication({ status }) ? (['withdrawn'] as const) : []),
    ...(canSubmitApplication({ status }) ? (['submitted'] as const) : []),
  ];
}

/** Every `[from, to]` of a random history of allowed changes by both parties. */
const transitionsArbitrary = fc.array(fc.nat(), { maxLength: 30, size: 'max' }).map((choices) => {
  const transitions: [ApplicationStatus, ApplicationStatus][] = [];
  let status: ApplicationStatus = 'submitted';
  for (const choice of choices) {
    const nextStatuses = listNextStatuses(status);
    const nextStatus = nextStatuses[choice % nextStatuses.length];
    if (nextStatus === undefined) break;
    transitions.push([status, nextStatus]);
    status = nextStatus;
  }
  return transitions;
});

function assertEveryTransition(predicate: (from: ApplicationStatus, to: ApplicationStatus) => boolean) {
  const property = fc.property(transitionsArbitrary, (transitions) => {
    expect(transitions.filter(([from, to]) => !predicate(from, to))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

describe('any history of an application', () => {
  it('reaches offer only from interview', () => {
    assertEveryTransition((from, to) => to !== 'offer' || from === 'interview');
  });

  it('ends at offer', () => {
    assertEveryTransition((from) => from !== 'offer');
  });

  it('returns to submitted only from withdrawn', () => {
    assertEveryTransition((from, to) => (to === 'submitted') === (from === 'withdrawn'));
  });

  it('leaves rejected only for reviewing', () => {
    assertEveryTransition((from, to) => from !== 'rejected' || to === 'reviewing');
  });

  it('never repeats a status', () => {
    assertEveryTransition((from, to) => from !== to);
  });
});

describe('getApplicationStage', () => {
  it.each([
    ['interview', null, 'interview'],
    ['offer', null, 'offer'],
    ['offer', 'accepted', 'accepted'],
    ['offer', 'declined', 'declined'],
  ] as const)('maps status %s with offerResponse %s to %s', (status, offerResponse, expectedStage) => {
    expect(getApplicationStage({ status, offerResponse })).toBe(expectedStage);
  });
});
