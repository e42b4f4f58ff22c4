import { DomainError, type User } from '@engawa/core';
import type { ServerContext } from '../runtime/ServerContext';
import { canCompanyViewStudent } from '../students/canCompanyViewStudent';
import { readContactHistory } from '../students/readContactHistory';
import { type CallerPair, getCallerPair } from './getCallerPair';

/** A block shows the student's name, so a recruiter may name only a student whom their company has seen. */
export async function requireKnownPair(
  context: ServerContext,
  user: User,
  counterpartId: string,
): Promise<CallerPair> {
  const pair = getCallerPair(user, counterpartId);
  const { companyId, studentId, side } = pair;
  if (side === 'student') return pair;

  // These outlast a block, so that a student cannot escape a report by blocking the company.
  const { hasThreadOrApplication, wantToTalk } = await readContactHistory(context, companyId, studentId);
  if (hasThreadOrApplication || wantToTalk !== null) return pair;
  if (await canCompanyViewStudent(context, companyId, studentId)) return pair;
  throw new DomainError('student_unavailable', `company ${companyId} may not see student ${studentId}`);
}
