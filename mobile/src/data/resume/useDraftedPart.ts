import type { Resume, StudentProfile } from '@engawa/core';
import { useDraftedFields } from '../drafts/useDraftedFields';
import { buildResumeDraftKey, getStoredRevision, type ResumePart } from './resumeDrafts';

/** Like `useDraftedResume` for one part, so that typing in another part causes no render. */
export function useDraftedPart(profile: StudentProfile, part: ResumePart): StudentProfile {
  const fields = useDraftedFields<Partial<Resume>>(
    buildResumeDraftKey(part),
    getStoredRevision(profile, part),
  );
  return { ...profile, ...fields };
}
