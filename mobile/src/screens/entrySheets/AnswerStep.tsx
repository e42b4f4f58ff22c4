import { detectWritingTopic } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { DraftNotice } from '../drafts/DraftNotice';
import { WritingHints } from '../guidance/WritingHints';
import { AnswerField } from './AnswerField';
import { AnswerTools } from './AnswerTools';
import { EditorHeader } from './EditorHeader';
import { EntrySheetDetails } from './EntrySheetDetails';
import { StepButtons } from './StepButtons';
import type { StepProps } from './StepProps';
import { useEditorScroll } from './useEditorScroll';

interface AnswerStepProps extends StepProps {
  questionIndex: number;
  questionCount: number;
}

export function AnswerStep({
  entrySheetId,
  source,
  control,
  questionIndex,
  questionCount,
  onShowQuestion,
}: AnswerStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(false);
  const { scrollViewRef, boxHeight, handleViewportLayout, handleBoxLayout } = useEditorScroll(isFocused);
  const questionText = useWatch({ control, name: `questions.${questionIndex}.q` });
  const topic = detectWritingTopic(questionText);
  const isLast = questionIndex === questionCount - 1;

  const footer = (
    <StepButtons
      nextLabel={t(isLast ? 'entrySheets.review' : 'entrySheets.nextQuestion')}
      onBack={() => (questionIndex === 0 ? navigation.goBack() : onShowQuestion(questionIndex - 1))}
      onNext={() => onShowQuestion(isLast ? null : questionIndex + 1)}
    />
  );

  return (
    <Screen isScrollable={false} header={<EditorHeader control={control} source={source} />} footer={footer}>
      <ScrollView
        ref={scrollViewRef}
        onLayout={handleViewportLayout}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <DraftNotice
          draftKey={source.draftKey}
          storedVersion={<EntrySheetDetails entrySheet={source.savedValues} />}
        />
        <Column>
          <Row gap="sm" justify="space-between" isWrapping>
            <Text variant="caption" weight="bold" color="accent">
              {t('entrySheets.questionProgress', { number: questionIndex + 1, questionCount })}
            </Text>
            <Button
              variant="text"
              label={t('entrySheets.allQuestions')}
              onPress={() => onShowQuestion(null)}
            />
          </Row>
          <Text variant="title" role="heading">
            {questionText}
          </Text>
        </Column>
        <Column gap="sm" onLayout={handleBoxLayout}>
          <AnswerField
            control={control}
            questionIndex={questionIndex}
            boxHeight={boxHeight}
            isFocused={isFocused}
            onFocusChange={setIsFocused}
          />
        </Column>
        <AnswerTools
          entrySheetId={entrySheetId}
          source={source}
          questionIndex={questionIndex}
          topic={topic}
        />
        <WritingHints topic={topic} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
