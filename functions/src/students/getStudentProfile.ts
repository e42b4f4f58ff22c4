import { buildCompanyProfileView, DomainError, isProfileDiscoverable } from '@engawa/core';
import type { CallableHandler } from '../runtime/createCallable';
import { requireRecruiter } from '../runtime/requireCaller';
import { findViewableProfile } from './canCompanyViewStudent';

/** A hidden, blocked, suspended, deleted and unknown student all fail alike, so the cause stays private. */
export const getStudentProfile: CallableHandler<'getStudentProfile'> = async (
  context,
  caller,
  { studentId },
) => {
  const { companyId } = await requireRecruiter(context, caller);
  const profile = await findViewableProfile(context, companyId, studentId);
  if (profile === null) {
    throw new DomainError('student_unavailable', `company ${companyId} may not view student ${studentId}`);
  }
  return { profile: buildCompanyProfileView(profile), acceptsOffers: isProfileDiscoverable(profile) };
};
