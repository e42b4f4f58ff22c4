import {
  buildInterestId,
  buildThreadId,
  DomainError,
  type ErrorReason,
  getRelationship,
  INTEREST_LIFETIME_DAYS,
  type InterestDirection,
  interestSchema,
  type Pair,
  RECEIVED_DIRECTIONS,
  type Relationship,
  type Role,
  SENT_DIRECTIONS,
} from '@engawa/core';
import { addHours } from 'date-fns/addHours';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { readPair } from '../chat/readPair';
import { findDocument, type StoredFields } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { findRecruiterProfile } from '../staff/recruiterCopies';
import type { PairIds } from './requireReachablePair';

interface NewInterest extends PairIds {
  senderId: string;
  senderRole: Role;
  message: string;
}

const REFUSAL_REASONS: Record<Exclude<Relationship['kind'], 'none'>, ErrorReason> = {
  matched: 'already_matched',
  received: 'interest_counterpart_pending',
  sent: 'interest_duplicate',
  declined: 'interest_duplicate',
};

function getInterestReference(
  firestore: Firestore,
  { companyId, studentId }: PairIds,
  direction: InterestDirection,
): DocumentReference {
  return firestore.doc(`interests/${buildInterestId(companyId, studentId, direction)}`);
}

/** Writes a pending interest, in place of an expired one. Call it after the last read of `transaction`. */
export async function createInterest(
  context: ServerContext,
  transaction: Transaction,
  { senderId, senderRole, message, ...pairIds }: NewInterest,
): Promise<Pair> {
  const { firestore } = context;
  const direction = SENT_DIRECTIONS[senderRole];
  const sentReference = getInterestReference(firestore, pairIds, direction);
  const receivedReference = getInterestReference(firestore, pairIds, RECEIVED_DIRECTIONS[senderRole]);
  const [pair, sentInterest, receivedInterest, thread, senderProfile] = await Promise.all([
    readPair(context, pairIds.companyId, pairIds.studentId, transaction),
    findDocument(sentReference, interestSchema, transaction),
    findDocument(receivedReference, interestSchema, transaction),
    transaction.get(firestore.doc(`threads/${buildThreadId(pairIds.companyId, pairIds.studentId)}`)),
    senderRole === 'recruiter' ? findRecruiterProfile(context, senderId, transaction) : null,
  ]);

  const now = context.getNow();
  const { kind } = getRelationship({ sentInterest, receivedInterest, hasThread: thread.exists }, now);
  if (kind !== 'none') {
    throw new DomainError(
      REFUSAL_REASONS[kind],
      `${sentReference.path} has relationship ${kind}, expected none`,
    );
  }

  transaction.set(sentReference, {
    ...pair,
    direction,
    senderId,
    senderProfile,
    message,
    status: 'pending',
    closureReason: null,
    createdAt: now,
    expiresAt: addHours(now, INTEREST_LIFETIME_DAYS * 24),
    respondedAt: null,
  } satisfies StoredFields<typeof interestSchema>);
  return pair;
}
