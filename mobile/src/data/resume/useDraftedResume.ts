import { RESUME_SECTIONS, type StudentProfile } from '@engawa/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { selectCurrentDraft, useDraftStore } from '../../stores/draftStore';
import { buildResumeDraftKey, getStoredRevision, type ResumePart } from './resumeDrafts';

const RESUME_PARTS: ResumePart[] = [...RESUME_SECTIONS, 'photo'];

/** `profile` with this device's valid drafts applied, whether or not the server has them yet. */
export function useDraftedResume(profile: StudentProfile): StudentProfile {
  const draftedFields = useDraftStore(
    useShallow(({ drafts }) =>
      RESUME_PARTS.map(
        (part) =>
          selectCurrentDraft(drafts[buildResumeDraftKey(part)], getStoredRevision(profile, part))?.fields,
      ),
    ),
  );
  return useMemo(
    () => draftedFields.reduce<StudentProfile>((resume, fields) => ({ ...resume, ...fields }), profile),
    [profile, draftedFields],
  );
}
