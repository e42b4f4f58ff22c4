import type { AnsweredQuestion, WritingTopic } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { readDraftValues } from '../../data/drafts/draftSource';
import { setAnswer } from '../../data/entrySheets/entrySheetDrafts';
import { ReuseAnswerSheet } from '../guidance/ReuseAnswerSheet';
import type { StepProps } from './StepProps';

interface AnswerToolsProps extends Pick<StepProps, 'entrySheetId' | 'source'> {
  questionIndex: number;
  topic: WritingTopic | null;
}

/** The two ways to start other than from an empty box. */
export function AnswerTools({ entrySheetId, source, questionIndex, topic }: AnswerToolsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [reuseTarget, setReuseTarget] = useState<AnsweredQuestion>();

  function openReuseSheet(): void {
    // A sheet dismisses only the keyboard of a TextInput, and the editor is a WebView.
    void KeyboardController.dismiss();
    setReuseTarget(readDraftValues(source).questions[questionIndex]);
  }

  return (
    <Column gap="sm">
      {topic && (
        <Button
          variant="secondary"
          size="medium"
          icon="chatbubbles-outline"
          label={t('guidance.startPrompts')}
          onPress={() => navigation.navigate('GuidedAnswer', { entrySheetId, questionIndex, topic })}
        />
      )}
      <Button
        variant="secondary"
        size="medium"
        icon="copy-outline"
        label={t('guidance.reuse.label')}
        onPress={openReuseSheet}
      />
      {reuseTarget && (
        <ReuseAnswerSheet
          question={reuseTarget}
          onSelect={(answer) => setAnswer(source, questionIndex, answer)}
          onClose={() => setReuseTarget(undefined)}
        />
      )}
    </Column>
  );
}
