import { USUAL_CHARACTER_LIMITS } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelfPrDraft } from '../../data/resume/useSelfPrDraft';
import { showSuccess } from '../../stores/feedbackStore';
import { GuidedDraft } from './GuidedDraft';

export function GuidedSelfPrScreen(): ReactElement {
  const { t } = useTranslation();
  const { selfPr, setSelfPr } = useSelfPrDraft();

  function saveSelfPr(draft: string): void {
    setSelfPr(draft);
    showSuccess(t('guidance.selfPrAdded'));
  }

  return (
    <GuidedDraft
      topic="selfPr"
      draftKey="guidance:selfPr"
      characterLimit={USUAL_CHARACTER_LIMITS.selfPr}
      currentText={selfPr}
      onUseDraft={saveSelfPr}
    />
  );
}
