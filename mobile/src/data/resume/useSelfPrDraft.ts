import { resumeSchema, type StudentProfile } from '@engawa/core';
import { type DraftSource, readDraftValues, writeDraftValues } from '../drafts/draftSource';
import { buildResumeDraftTarget } from './resumeDrafts';
import { useLoadedProfile } from './useLoadedProfile';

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
  const source = buildSelfPrSource(useLoadedProfile());
  return { ...readDraftValues(source), setSelfPr: (selfPr) => writeDraftValues(source, { selfPr }) };
}
