import { resumeSchema, type StudentProfile } from '@engawa/core';
import { type DraftSource, readDraftValues, writeDraftValues } from '../drafts/draftSource';
import { buildResumeDraftTarget } from './resumeDrafts';
import { useStudentProfile } from './useStudentProfile';

const selfPrSchema = resumeSchema.pick({ selfPr: true });
type SelfPrValues = { selfPr: string };

export function buildSelfPrSource(profile: StudentProfile): DraftSource<SelfPrValues, SelfPrValues> {
  return {
    ...buildResumeDraftTarget(profile, 'selfPr'),
    schema: selfPrSchema,
    savedValues: { selfPr: profile.selfPr },
  };
}

/** For a screen that writes the self-PR from outside its form. An open form follows. */
export function useSelfPrDraft(): SelfPrValues & { setSelfPr: (selfPr: string) => void } {
  const profile = useStudentProfile().data;
  // A student session exists only once the profile has loaded.
  if (!profile) throw new Error('useSelfPrDraft was called before the profile loaded');
  const source = buildSelfPrSource(profile);
  return { ...readDraftValues(source), setSelfPr: (selfPr) => writeDraftValues(source, { selfPr }) };
}
