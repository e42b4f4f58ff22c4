import { type EntrySheetFields, entrySheetFieldsSchema } from '@engawa/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { xorBy } from 'es-toolkit/array';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useCreateEntrySheet } from '../../data/entrySheets/useCreateEntrySheet';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/rootParams';
import { NameFields } from './NameFields';
import { useCommonQuestions } from './useCommonQuestions';

export function NewEntrySheetScreen({ navigation }: ScreenProps<'NewEntrySheet'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const commonQuestions = useCommonQuestions();
  const [createdSheetId, setCreatedSheetId] = useState<string | null>(null);
  const {
    control,
    handleSubmit,
    formState: { dirtyFields },
  } = useForm({
    resolver: zodResolver(entrySheetFieldsSchema),
    mode: 'onTouched',
    defaultValues: { title: '', companyName: '', questions: [] },
  });
  const {
    field: { value: questions, onChange: setQuestions },
  } = useController({ control, name: 'questions' });
  const creation = useCreateEntrySheet({ onSuccess: setCreatedSheetId });

  useDiscardGuard(createdSheetId === null && Boolean(dirtyFields.title || dirtyFields.companyName));
  // Opens the sheet only after the render that lifts the discard guard.
  useEffect(() => {
    if (createdSheetId !== null) navigation.replace('EntrySheet', { entrySheetId: createdSheetId });
  }, [createdSheetId, navigation]);

  function createSheet(fields: EntrySheetFields): void {
    creation.run({ ...fields, title: fields.title.trim() || fields.companyName.trim(), postingId: null });
  }

  const footer = (
    <Button
      label={t('entrySheets.start')}
      isLoading={creation.isPending}
      isDisabled={!isOnline}
      onPress={() => void handleSubmit(createSheet)()}
    />
  );

  return (
    <Screen title={t('entrySheets.create')} footer={footer}>
      {!isOnline && <Notice tone="neutral" message={t('entrySheets.needsConnection')} />}
      <NameFields control={control} />
      <Section title={t('entrySheets.commonQuestions')} description={t('entrySheets.commonQuestionsHint')}>
        <Column gap="sm">
          {commonQuestions.map(({ name, question }) => (
            <ChoiceRow
              key={name}
              role="checkbox"
              title={name}
              subtitle={t('entrySheets.limit', { limit: question.characterLimit })}
              isSelected={questions.some(({ q }) => q === question.q)}
              onPress={() => setQuestions(xorBy(questions, [{ ...question, a: '' }], ({ q }) => q))}
            />
          ))}
        </Column>
      </Section>
    </Screen>
  );
}
