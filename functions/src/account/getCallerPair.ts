import { DomainError, type Role, type User } from '@engawa/core';
import type { PairIds } from '../interests/requireReachablePair';

export interface CallerPair extends PairIds {
  side: Role;
}

/** The caller's own side always comes from their account, never from the request. */
export function getCallerPair(user: User, counterpartId: string): CallerPair {
  if (user.role === 'student') return { companyId: counterpartId, studentId: user.id, side: 'student' };
  if (user.companyId === null) throw new DomainError('forbidden', `user ${user.id} belongs to no company`);
  return { companyId: user.companyId, studentId: counterpartId, side: 'recruiter' };
}
