import { listAnswerWarnings, MAX_QUESTION_COUNT } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useCompanyNames } from '../../data/guidance/useCompanyNames';
import { QuestionActionSheet } from './QuestionActionSheet';
import { ReviewCard } from './ReviewCard';
import type { StepProps } from './StepProps';

export function QuestionList({ entrySheetId, source, control, onShowQuestion }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const questions = useWatch({ control, name: 'questions' });
  const companyNames = useCompanyNames(useWatch({ control, name: 'companyName' }));
  const [actionIndex, setActionIndex] = useState<number | null>(null);

  return (
    <>
      {questions.length === 0 && <Text color="muted">{t('entrySheets.noQuestions')}</Text>}
      {questions.map((question, index) => (
        <ReviewCard
          key={index}
          question={question}
          number={index + 1}
          warnings={listAnswerWarnings(question, companyNames)}
          onEditAnswer={() => onShowQuestion(index)}
          onOpenActions={() => setActionIndex(index)}
        />
      ))}
      {questions.length < MAX_QUESTION_COUNT ? (
        <Button
          variant="secondary"
          icon="add"
          label={t('entrySheets.addQuestion')}
          onPress={() =>
            navigation.navigate('EntrySheetQuestion', { entrySheetId, questionIndex: questions.length })
          }
        />
      ) : (
        <Notice
          tone="neutral"
          message={t('entrySheets.questionLimitReached', { limit: MAX_QUESTION_COUNT })}
        />
      )}
      {actionIndex !== null && (
        <QuestionActionSheet
          entrySheetId={entrySheetId}
          source={source}
          questionIndex={actionIndex}
          onClose={() => setActionIndex(null)}
        />
      )}
    </>
  );
}
