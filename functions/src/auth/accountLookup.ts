import {
  DORMANT_ACCOUNT_DAYS,
  normalizeSearchText,
  recruiterSchema,
  studentProfileSchema,
  type User,
  userSchema,
} from '@engawa/core';
import { millisecondsInDay } from 'date-fns/constants';
import { listDocuments, requireDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

export async function findUserByPhone({ firestore }: ServerContext, phone: string): Promise<User | null> {
  const [user] = await listDocuments(
    firestore.collection('users').where('phone', '==', phone).limit(1),
    userSchema,
  );
  return user ?? null;
}

/** An account without a role holds nothing to protect, so it is never dormant. */
export function isAccountDormant(context: ServerContext, user: User): boolean {
  return (
    user.role !== null &&
    context.getNow().getTime() - user.lastActiveAt > DORMANT_ACCOUNT_DAYS * millisecondsInDay
  );
}

async function listAccountNames({ firestore }: ServerContext, user: User): Promise<string[]> {
  if (user.role === 'recruiter') {
    return [(await requireDocument(firestore.doc(`recruiters/${user.id}`), recruiterSchema)).displayName];
  }
  const { fullName, kana } = await requireDocument(
    firestore.doc(`studentProfiles/${user.id}`),
    studentProfileSchema.pick({ fullName: true, kana: true }),
  );
  return [fullName, kana];
}

function normalizeAccountName(name: string): string {
  return normalizeSearchText(name).replace(/\s/g, '');
}

/** Ignores case, width, spacing and the choice of kana. */
export async function matchesAccountName(
  context: ServerContext,
  user: User,
  accountName: string,
): Promise<boolean> {
  const expectedNames = (await listAccountNames(context, user)).map(normalizeAccountName).filter(Boolean);
  return expectedNames.includes(normalizeAccountName(accountName));
}
