import { buildThreadId, type Pair, pairSchema, type ThreadOrigin, type threadSchema } from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { StoredFields } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { buildThreadRecruiterFields, findRecruiterProfile } from '../staff/recruiterCopies';

/**
 * Creates the pair's thread unless it exists. It reads and then writes, so call it after the last read
 * and before the first write of `transaction`.
 */
export async function ensureThread(
  context: ServerContext,
  transaction: Transaction,
  pair: Pair,
  origin: ThreadOrigin,
): Promise<{ threadId: string; isCreated: boolean }> {
  const threadId = buildThreadId(pair.companyId, pair.studentId);
  const reference = context.firestore.doc(`threads/${threadId}`);
  if ((await transaction.get(reference)).exists) return { threadId, isCreated: false };

  const recruiterFields =
    origin.kind === 'want_to_talk'
      ? {}
      : buildThreadRecruiterFields(
          origin.senderId,
          await findRecruiterProfile(context, origin.senderId, transaction),
        );
  const now = context.getNow();
  transaction.create(reference, {
    // Parsing drops the other fields of an interest that is passed as `pair`.
    ...pairSchema.parse(pair),
    origin,
    ...recruiterFields,
    isOpen: true,
    closureReason: null,
    createdAt: now,
    lastMessageAt: now,
    lastMessage: null,
    studentUnreadCount: 0,
    companyUnreadCount: 0,
  } satisfies StoredFields<typeof threadSchema>);
  return { threadId, isCreated: true };
}
