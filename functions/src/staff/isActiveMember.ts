import { isActiveUser, type User } from '@engawa/core';

/** A suspended recruiter, or one whose number has passed to a new account, cannot run their company. */
export function isActiveMember(user: User): boolean {
  return isActiveUser(user) && user.phone !== null;
}
