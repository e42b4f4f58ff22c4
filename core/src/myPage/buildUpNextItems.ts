import { millisecondsInDay } from 'date-fns/constants';
import { sortBy } from 'es-toolkit/array';
import { getEndOfJapanDay } from '../dates';
import type { CompanyEvent } from '../events';
import type { Interest } from '../interests';
import type { ConfirmedMeeting } from '../meetings';
import type { Posting } from '../postings';

const OFFER_EXPIRY_NOTICE_MS = 7 * millisecondsInDay;

export type PostingWithDeadline = Posting & { deadline: string };

/** `dueAt` is in epoch milliseconds. */
export type UpNextItem = { id: string; dueAt: number } & (
  | { kind: 'meeting'; meeting: ConfirmedMeeting }
  | { kind: 'event'; event: CompanyEvent }
  | { kind: 'deadline'; posting: PostingWithDeadline }
  | { kind: 'offer'; offer: Interest }
);

interface UpNextSources {
  meetings: ConfirmedMeeting[];
  events: CompanyEvent[];
  postings: PostingWithDeadline[];
  pendingOffers: Interest[];
}

/** Soonest first. An offer is listed only in its last week. */
export function buildUpNextItems(
  { meetings, events, postings, pendingOffers }: UpNextSources,
  now: Date,
): UpNextItem[] {
  const expiringOffers = pendingOffers.filter(
    ({ expiresAt }) => expiresAt - now.getTime() <= OFFER_EXPIRY_NOTICE_MS,
  );
  const items: UpNextItem[] = [
    ...meetings.map((meeting) => ({
      kind: 'meeting' as const,
      id: meeting.id,
      dueAt: meeting.startsAt,
      meeting,
    })),
    ...events.map((event) => ({ kind: 'event' as const, id: event.id, dueAt: event.startsAt, event })),
    ...postings.map((posting) => ({
      kind: 'deadline' as const,
      id: posting.id,
      dueAt: getEndOfJapanDay(posting.deadline),
      posting,
    })),
    ...expiringOffers.map((offer) => ({
      kind: 'offer' as const,
      id: offer.id,
      dueAt: offer.expiresAt,
      offer,
    })),
  ];
  return sortBy(items, ['dueAt']);
}
