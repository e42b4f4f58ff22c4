import { MAX_ANSWER_LENGTH, MAX_QUESTION_LENGTH, type Question, questionFormSchema } from '@engawa/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { readDraftValues } from '../../data/drafts/draftSource';
import { type EntrySheetSource, updateQuestions } from '../../data/entrySheets/entrySheetDrafts';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/rootParams';
import { EntrySheetLoader } from './EntrySheetLoader';
import { useCommonQuestions } from './useCommonQuestions';

function buildFormValues(question: Question | undefined): Record<keyof Question, string> {
  return { q: question?.q ?? '', characterLimit: String(question?.characterLimit ?? '') };
}

function QuestionForm({
  source,
  questionIndex,
}: {
  source: EntrySheetSource;
  questionIndex: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commonQuestions = useCommonQuestions();
  const [initialQuestion] = useState(readDraftValues(source).questions[questionIndex]);
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty, isSubmitSuccessful },
  } = useForm({
    resolver: zodResolver(questionFormSchema),
    mode: 'onTouched',
    defaultValues: buildFormValues(initialQuestion),
  });

  useDiscardGuard(isDirty && !isSubmitSuccessful);
  // Closes only after the render that lifts the discard guard.
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  const saveQuestion = handleSubmit((question) =>
    updateQuestions(source, (questions) => {
      questions.splice(questionIndex, 1, { ...question, a: questions[questionIndex]?.a ?? '' });
    }),
  );

  return (
    <Screen
      title={t(initialQuestion ? 'entrySheets.editQuestion' : 'entrySheets.addQuestion')}
      footer={<Button label={t('common.save')} onPress={() => void saveQuestion()} />}
    >
      <FormTextField
        control={control}
        name="q"
        label={t('entrySheets.questionLabel')}
        characterLimit={MAX_QUESTION_LENGTH}
        isMultiline
      />
      <FormTextField
        control={control}
        name="characterLimit"
        label={t('entrySheets.characterLimitLabel')}
        hint={t('entrySheets.characterLimitHint', { limit: MAX_ANSWER_LENGTH })}
        isOptional
        keyboardType="number-pad"
      />
      {!initialQuestion && (
        <Section title={t('entrySheets.suggestedQuestions')}>
          <ChipGroup>
            {commonQuestions.map(({ name, question }) => (
              <Chip
                key={name}
                label={name}
                onPress={() => reset(buildFormValues(question), { keepDefaultValues: true })}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </Screen>
  );
}

export function QuestionScreen({ route }: ScreenProps<'EntrySheetQuestion'>): ReactElement {
  const { entrySheetId, questionIndex } = route.params;
  return (
    <EntrySheetLoader entrySheetId={entrySheetId}>
      {(source) => <QuestionForm source={source} questionIndex={questionIndex} />}
    </EntrySheetLoader>
  );
}
