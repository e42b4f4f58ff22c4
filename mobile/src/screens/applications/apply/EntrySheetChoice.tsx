import type { ApplicationFormValues, EntrySheet, Posting } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useCreateEntrySheet } from '../../../data/entrySheets/useCreateEntrySheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getSheetProgress } from '../../entrySheets/getSheetProgress';
import { getSheetTitle } from '../../entrySheets/getSheetTitle';
import { useCommonQuestions } from '../../entrySheets/useCommonQuestions';

const COLLAPSED_SHEET_COUNT = 3;
/** How many common questions a new sheet starts with when the posting has none of its own. */
const STARTER_QUESTION_COUNT = 2;

interface EntrySheetChoiceProps {
  posting: Posting;
  companyName: string;
  entrySheets: EntrySheet[];
  control: Control<ApplicationFormValues>;
}

export function EntrySheetChoice({
  posting,
  companyName,
  entrySheets,
  control,
}: EntrySheetChoiceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field } = useController({ control, name: 'entrySheetId' });
  const [isExpanded, setIsExpanded] = useState(false);
  const createAction = useCreateEntrySheet({
    onSuccess: (entrySheetId) => {
      field.onChange(entrySheetId);
      navigation.navigate('EntrySheet', { entrySheetId });
    },
  });

  const { id: postingId, title, questions } = posting;
  const starterQuestions = useCommonQuestions()
    .slice(0, STARTER_QUESTION_COUNT)
    .map(({ question }) => question);
  const selectedSheet = entrySheets.find(({ id }) => id === field.value);
  const hasPostingSheet = entrySheets.some((sheet) => sheet.postingId === postingId);
  const listedSheets = entrySheets.filter(
    (sheet, index) =>
      isExpanded || index < COLLAPSED_SHEET_COUNT || sheet === selectedSheet || sheet.postingId === postingId,
  );
  const startButtonProps = {
    isLoading: createAction.isPending,
    isDisabled: !useIsOnline(),
    onPress: () =>
      createAction.run({
        title,
        companyName,
        postingId,
        questions: questions.length > 0 ? questions : starterQuestions,
      }),
  };

  return (
    <Section title={t('applications.entrySheet')} detail={t('common.optional')}>
      {!hasPostingSheet && questions.length > 0 && (
        <Card variant="accent">
          <Text>{t('applications.apply.companyQuestions', { companyName, count: questions.length })}</Text>
          <Button
            variant="secondary"
            size="medium"
            icon="create-outline"
            label={t('applications.apply.answerQuestions')}
            {...startButtonProps}
          />
        </Card>
      )}
      <Column gap="sm" role="radiogroup" aria-label={t('applications.entrySheet')}>
        {listedSheets.map((sheet) => (
          <Column key={sheet.id}>
            <ChoiceRow
              title={getSheetTitle(t, sheet.title)}
              subtitle={t('entrySheets.progress', getSheetProgress(sheet))}
              isSelected={sheet === selectedSheet}
              onPress={() => field.onChange(sheet.id)}
            />
            {sheet === selectedSheet && (
              <Button
                variant="text"
                icon="create-outline"
                label={t('applications.apply.editSheet')}
                onPress={() => navigation.navigate('EntrySheet', { entrySheetId: sheet.id })}
              />
            )}
          </Column>
        ))}
        <ChoiceRow
          title={t('applications.apply.noEntrySheet')}
          isSelected={selectedSheet === undefined}
          onPress={() => field.onChange(null)}
        />
      </Column>
      <Row gap="lg" isWrapping>
        {!hasPostingSheet && questions.length === 0 && (
          <Button
            variant="text"
            icon="add"
            label={t('applications.apply.startSheet')}
            {...startButtonProps}
          />
        )}
        {listedSheets.length < entrySheets.length && (
          <Button
            variant="text"
            icon="chevron-down"
            label={t('common.more')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Section>
  );
}
