import { USUAL_CHARACTER_LIMITS } from '@engawa/core';
import type { ReactElement } from 'react';
import { useSelfPrDraft } from '../../data/resume/useSelfPrDraft';
import { GuidedDraft } from './GuidedDraft';

export function GuidedSelfPrScreen(): ReactElement {
  const { selfPr, setSelfPr } = useSelfPrDraft();
  return (
    <GuidedDraft
      topic="selfPr"
      draftKey="guidance:selfPr"
      characterLimit={USUAL_CHARACTER_LIMITS.selfPr}
      currentText={selfPr}
      onUseDraft={setSelfPr}
    />
  );
}
