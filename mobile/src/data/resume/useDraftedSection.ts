import type { Resume, ResumeSectionName, StudentProfile } from '@engawa/core';
import { useDraftedFields } from '../drafts/useDraftedFields';
import { buildResumeDraftKey, getStoredRevision } from './resumeDrafts';

/** Like `useDraftedResume` for one section, so that typing in another section causes no render. */
export function useDraftedSection(profile: StudentProfile, section: ResumeSectionName): StudentProfile {
  const fields = useDraftedFields<Partial<Resume>>(
    buildResumeDraftKey(section),
    getStoredRevision(profile, section),
  );
  return { ...profile, ...fields };
}
