import { type EntrySheetContent, listAnswerWarnings } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { Text } from '../../components/Text';
import { useCompanyNames } from '../../data/guidance/useCompanyNames';
import { AnswerWarnings } from './AnswerWarnings';

interface EntrySheetWarningsProps {
  entrySheet: EntrySheetContent;
  /** The company that will read the sheet. */
  companyName: string;
}

/** Renders nothing when no answer has a warning. */
export function EntrySheetWarnings({ entrySheet, companyName }: EntrySheetWarningsProps): ReactElement {
  const { t } = useTranslation();
  const companyNames = useCompanyNames(companyName);
  return (
    <>
      {entrySheet.questions.map((question, index) => {
        const warnings = listAnswerWarnings(question, companyNames);
        if (warnings.length === 0) return null;
        return (
          <Column key={index} gap="xs">
            <Text variant="caption" color="muted" numberOfLines={2}>
              {t('entrySheets.questionNumber', { number: index + 1 })} · {question.q}
            </Text>
            <AnswerWarnings warnings={warnings} />
          </Column>
        );
      })}
    </>
  );
}
