import type { ResumeSectionName, StudentProfile } from '@engawa/core';
import type { DraftFields } from '../../stores/draftStore';
import type { DraftSource } from '../drafts/draftSource';

export function buildResumeDraftKey(section: ResumeSectionName): string {
  return `resume:${section}`;
}

export function getStoredRevision(profile: StudentProfile, section: ResumeSectionName): number {
  return profile.revisions[section] ?? 0;
}

/** Where a section of `profile` is drafted and saved. */
export function buildResumeDraftTarget(
  profile: StudentProfile,
  section: ResumeSectionName,
): Pick<DraftSource<DraftFields, DraftFields>, 'draftKey' | 'autosave'> {
  return {
    draftKey: buildResumeDraftKey(section),
    autosave: {
      path: `studentProfiles/${profile.id}`,
      revisionField: `revisions.${section}`,
      revision: getStoredRevision(profile, section),
    },
  };
}
