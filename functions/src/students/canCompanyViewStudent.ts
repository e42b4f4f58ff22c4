import { getInterestStatus, isProfileDiscoverable, type StudentProfile } from '@engawa/core';
import { isPairBlocked } from '../account/isPairBlocked';
import type { ServerContext } from '../runtime/ServerContext';
import { findActiveProfile } from './findActiveProfile';
import { readContactHistory } from './readContactHistory';

async function hasStudentContactedCompany(
  context: ServerContext,
  companyId: string,
  studentId: string,
): Promise<boolean> {
  const { hasThreadOrApplication, wantToTalk } = await readContactHistory(context, companyId, studentId);
  const isWantToTalkPending =
    wantToTalk !== null && getInterestStatus(wantToTalk, context.getNow()) === 'pending';
  return hasThreadOrApplication || isWantToTalkPending;
}

/** The student's profile, or null when the company may not see it. */
export async function findViewableProfile(
  context: ServerContext,
  companyId: string,
  studentId: string,
): Promise<StudentProfile | null> {
  const [profile, isBlocked] = await Promise.all([
    findActiveProfile(context, studentId),
    isPairBlocked(context, { companyId, studentId }),
  ]);
  if (profile === null || isBlocked) return null;
  if (isProfileDiscoverable(profile)) return profile;
  return (await hasStudentContactedCompany(context, companyId, studentId)) ? profile : null;
}

/** A company sees a hidden student only through their application, pending Want to talk or thread. */
export async function canCompanyViewStudent(
  context: ServerContext,
  companyId: string,
  studentId: string,
): Promise<boolean> {
  return (await findViewableProfile(context, companyId, studentId)) !== null;
}
