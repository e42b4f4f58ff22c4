import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  type inviteSchema,
} from '@engawa/core';
import { addDays } from 'date-fns/addDays';
import type { StoredFields } from '../runtime/documents';
import type { DatabaseContext } from '../runtime/ServerContext';

interface InviteRequest {
  companyId: string;
  isAdmin: boolean;
  /** At least `INVITE_CODE_LENGTH` unpredictable bytes, which determine the code. */
  entropy: Uint8Array;
}

/** Returns the invite code. */
export async function issueInvite(
  context: DatabaseContext,
  { companyId, isAdmin, entropy }: InviteRequest,
): Promise<string> {
  const inviteCode = Array.from(
    entropy.subarray(0, INVITE_CODE_LENGTH),
    (byte) => INVITE_CODE_ALPHABET[byte % INVITE_CODE_ALPHABET.length],
  ).join('');
  const createdAt = context.getNow();
  await context.firestore.doc(`invites/${inviteCode}`).set({
    companyId,
    isAdmin,
    createdAt,
    expiresAt: addDays(createdAt, INVITE_LIFETIME_DAYS),
  } satisfies StoredFields<typeof inviteSchema>);
  return inviteCode;
}
