import type { Role, User } from '@engawa/core';

export interface StudentSession {
  status: 'student';
  userId: string;
  phone: string;
}

export interface RecruiterSession {
  status: 'recruiter';
  userId: string;
  phone: string;
  companyId: string;
  isAdmin: boolean;
}

export type MemberSession = StudentSession | RecruiterSession;

export type RestrictionCause = 'suspended' | 'phone_reassigned' | NonNullable<User['removalReason']>;

export type Session =
  | { status: 'guest' }
  | { status: 'loading' }
  | { status: 'onboarding'; userId: string; step: 'role' | 'profile' }
  | { status: 'restricted'; userId: string; cause: RestrictionCause }
  | MemberSession;

interface SessionSources {
  userId: string | null;
  claimedRole: Role | null;
  user: User | null | undefined;
  isSetupComplete: boolean | undefined;
}

export function deriveSession({ userId, claimedRole, user, isSetupComplete }: SessionSources): Session {
  if (userId === null) return { status: 'guest' };
  if (user === undefined) return { status: 'loading' };
  if (user === null || user.deletedAt !== null) return { status: 'guest' };
  if (user.isSuspended) return { status: 'restricted', userId, cause: 'suspended' };
  if (user.phone === null) return { status: 'restricted', userId, cause: 'phone_reassigned' };
  if (user.role === null) return { status: 'onboarding', userId, step: 'role' };
  // The rules would refuse every listener until the token carries the role.
  if (claimedRole !== user.role) return { status: 'loading' };

  const { phone, companyId, isAdmin } = user;
  if (user.role === 'recruiter') {
    return companyId === null
      ? { status: 'restricted', userId, cause: user.removalReason ?? 'removed' }
      : { status: 'recruiter', userId, phone, companyId, isAdmin };
  }
  if (isSetupComplete === undefined) return { status: 'loading' };
  return isSetupComplete
    ? { status: 'student', userId, phone }
    : { status: 'onboarding', userId, step: 'profile' };
}
