import {
  buildInterestId,
  buildThreadId,
  type ClosureReason,
  companyEventSchema,
  companySchema,
  eventReservationSchema,
  INTEREST_DIRECTIONS,
  isEventUpcoming,
  userSchema,
} from '@engawa/core';
import { forEachAsync, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { releaseSeat } from '../events/releaseSeat';
import type { PairIds } from '../interests/requireReachablePair';
import { cancelPairMeetings } from '../meetings/cancelPairMeetings';
import { findDocument, listDocuments } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { isPairBlocked } from './isPairBlocked';

const CONCURRENT_PAIR_COUNT = 10;

const pairIdsSchema = z.object({ companyId: z.string(), studentId: z.string() });

/** Of several causes, the most lasting one. */
async function findClosureReason(
  context: ServerContext,
  transaction: Transaction,
  pair: PairIds,
): Promise<ClosureReason | null> {
  const { firestore } = context;
  const [student, company, isBlocked] = await Promise.all([
    findDocument(firestore.doc(`users/${pair.studentId}`), userSchema, transaction),
    findDocument(
      firestore.doc(`companies/${pair.companyId}`),
      companySchema.pick({ status: true }),
      transaction,
    ),
    isPairBlocked(context, pair, transaction),
  ]);
  if (student?.deletedAt !== null) return 'student_deleted';
  if (company === null || company.status === 'closed') return 'company_closed';
  if (isBlocked) return 'blocked';
  return student.isSuspended || company.status === 'suspended' ? 'suspended' : null;
}

function updateThreadAndInterests(context: ServerContext, pair: PairIds): Promise<ClosureReason | null> {
  const { firestore } = context;
  const { companyId, studentId } = pair;
  const interestReferences = INTEREST_DIRECTIONS.map((direction) =>
    firestore.doc(`interests/${buildInterestId(companyId, studentId, direction)}`),
  );
  return firestore.runTransaction(async (transaction) => {
    const closureReason = await findClosureReason(context, transaction, pair);
    const interests = await transaction.getAll(...interestReferences);
    const thread = await transaction.get(firestore.doc(`threads/${buildThreadId(companyId, studentId)}`));

    if (thread.exists) transaction.update(thread.ref, { isOpen: closureReason === null, closureReason });
    if (closureReason === null) return null;
    for (const { ref } of interests.filter((interest) => interest.get('status') === 'pending')) {
      transaction.update(ref, { status: 'expired', closureReason });
    }
    return closureReason;
  });
}

async function releaseUpcomingSeats(
  context: ServerContext,
  { companyId, studentId }: PairIds,
): Promise<void> {
  const { firestore } = context;
  const query = firestore
    .collection('eventReservations')
    .where('companyId', '==', companyId)
    .where('studentId', '==', studentId);
  for (const { eventId } of await listDocuments(query, eventReservationSchema)) {
    const event = await findDocument(firestore.doc(`events/${eventId}`), companyEventSchema);
    if (event && isEventUpcoming(event, context.getNow().getTime()))
      await releaseSeat(context, eventId, studentId);
  }
}

/**
 * Recomputes whether the pair may talk. Any cause closes their thread and ends their open interests and
 * meetings. Without one, the thread reopens, and what was ended stays ended.
 */
export async function syncPairClosure(context: ServerContext, pair: PairIds): Promise<void> {
  const closureReason = await updateThreadAndInterests(context, pair);
  if (closureReason !== null) await cancelPairMeetings(context, pair, closureReason);
  if (closureReason === 'blocked') await releaseUpcomingSeats(context, pair);
}

/** Runs `syncPairClosure` on every pair of one student or company that has a thread or a pending interest. */
export async function syncPartyClosures(
  context: ServerContext,
  field: keyof PairIds,
  id: string,
): Promise<void> {
  const { firestore } = context;
  // Interests first: one that is accepted between the two queries then appears as a thread.
  const interestPairs = await listDocuments(
    firestore
      .collection('interests')
      .where(field, '==', id)
      .where('status', '==', 'pending')
      .select('companyId', 'studentId'),
    pairIdsSchema,
  );
  const threadPairs = await listDocuments(
    firestore.collection('threads').where(field, '==', id).select('companyId', 'studentId'),
    pairIdsSchema,
  );
  await forEachAsync(
    uniqBy([...interestPairs, ...threadPairs], ({ companyId, studentId }) =>
      buildThreadId(companyId, studentId),
    ),
    (pair) => syncPairClosure(context, pair),
    { concurrency: CONCURRENT_PAIR_COUNT },
  );
}
