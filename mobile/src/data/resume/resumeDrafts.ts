import type { ResumeSectionName, StudentProfile } from '@engawa/core';
import type { DraftFields } from '../../stores/draftStore';
import type { DraftSource } from '../drafts/draftSource';

/** The photo is saved apart from basic info, so that an invalid field does not hold back a finished upload. */
export type ResumePart = ResumeSectionName | 'photo';

export function buildResumeDraftKey(part: ResumePart): string {
  return `resume:${part}`;
}

export function getStoredRevision(profile: StudentProfile, part: ResumePart): number {
  return profile.revisions[part] ?? 0;
}

/** Where a part of `profile` is drafted and saved. */
export function buildResumeDraftTarget(
  profile: StudentProfile,
  part: ResumePart,
): Pick<DraftSource<DraftFields, DraftFields>, 'draftKey' | 'autosave'> {
  return {
    draftKey: buildResumeDraftKey(part),
    autosave: {
      path: `studentProfiles/${profile.id}`,
      revisionField: `revisions.${part}`,
      revision: getStoredRevision(profile, part),
    },
  };
}
