import { type QueryFieldFilterConstraint, where } from 'firebase/firestore';
import type { MemberSession } from '../auth/deriveSession';

/** Security rules do not filter, so a query of threads or meetings names the user's side. */
export function buildPartyFilter(session: MemberSession): QueryFieldFilterConstraint {
  return session.status === 'student'
    ? where('studentId', '==', session.userId)
    : where('companyId', '==', session.companyId);
}
