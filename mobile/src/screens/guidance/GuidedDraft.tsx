import {
  composeDraft,
  EMPTY_PROMPT_ANSWERS,
  PROMPT_NAMES,
  promptAnswersSchema,
  type WritingTopic,
} from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { StepIndicator } from '../../components/StepIndicator';
import { useDraftForm } from '../../data/drafts/useDraftForm';
import { discardDraft } from '../../stores/draftStore';
import { SPACING } from '../../theme/tokens';
import { StepButtons } from '../entrySheets/StepButtons';
import { confirmReplacement } from './confirmReplacement';
import { DraftPreview } from './DraftPreview';
import { PromptStep } from './PromptStep';

interface GuidedDraftProps {
  topic: WritingTopic;
  /** Keeps the answers to the prompts on the device until the draft is used. */
  draftKey: string;
  characterLimit: number;
  /** The text that the draft would replace. */
  currentText: string;
  onUseDraft: (draft: string) => void;
}

/** A whole screen: the four prompts of `topic`, one at a time, and then the draft that they make. */
export function GuidedDraft({
  topic,
  draftKey,
  characterLimit,
  currentText,
  onUseDraft,
}: GuidedDraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useDraftForm({ draftKey, schema: promptAnswersSchema, savedValues: EMPTY_PROMPT_ANSWERS });
  const [stepIndex, setStepIndex] = useState(0);
  const [draft, setDraft] = useState('');
  const promptName = PROMPT_NAMES[stepIndex];
  const promptButtonLabel = t(stepIndex < PROMPT_NAMES.length - 1 ? 'common.next' : 'guidance.seeDraft');

  function showNextStep(): void {
    setDraft(composeDraft(form.getValues()));
    setStepIndex(stepIndex + 1);
  }

  async function submitDraft(): Promise<void> {
    if (!(await confirmReplacement(t, currentText))) return;
    onUseDraft(draft);
    discardDraft(draftKey);
    navigation.goBack();
  }

  const footer = (
    <StepButtons
      nextLabel={promptName ? promptButtonLabel : t('guidance.useDraft')}
      isNextDisabled={!promptName && draft === ''}
      onBack={() => (stepIndex === 0 ? navigation.goBack() : setStepIndex(stepIndex - 1))}
      onNext={promptName ? showNextStep : () => void submitDraft()}
    />
  );

  return (
    <Screen title={t(`guidance.topics.${topic}.name`)} footer={footer} contentStyle={styles.content}>
      <StepIndicator
        stepCount={PROMPT_NAMES.length}
        currentStep={Math.min(stepIndex + 1, PROMPT_NAMES.length)}
      />
      {promptName ? (
        <PromptStep control={form.control} topic={topic} promptName={promptName} />
      ) : (
        <DraftPreview draft={draft} characterLimit={characterLimit} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
