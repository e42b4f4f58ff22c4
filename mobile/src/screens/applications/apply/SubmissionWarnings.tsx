import { listAnswerWarnings } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { Submission } from '../../../data/applications/applicationWrites';
import { useCompanyNames } from '../../../data/guidance/useCompanyNames';
import { AnswerWarnings } from '../../guidance/AnswerWarnings';
import { EntrySheetWarnings } from '../../guidance/EntrySheetWarnings';

interface SubmissionWarningsProps {
  submission: Submission;
  hasCompanyQuestions: boolean;
}

export function SubmissionWarnings({
  submission,
  hasCompanyQuestions,
}: SubmissionWarningsProps): ReactElement {
  const { t } = useTranslation();
  const { companyName, resume, entrySheet } = submission;
  const companyNames = useCompanyNames(companyName);
  const motivationWarnings = listAnswerWarnings({ a: resume.motivation, characterLimit: null }, companyNames);
  const blankCount = entrySheet?.questions.filter(({ a }) => a.trim() === '').length ?? 0;
  return (
    <>
      {hasCompanyQuestions && entrySheet === null && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t('applications.apply.questionsSkipped')}
        />
      )}
      {blankCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t('applications.apply.blankAnswers', { count: blankCount })}
        />
      )}
      {motivationWarnings.length > 0 && (
        <Column gap="xs">
          <Text variant="caption" color="muted">
            {t('resume.fields.motivation')}
          </Text>
          <AnswerWarnings warnings={motivationWarnings} />
        </Column>
      )}
      {entrySheet && <EntrySheetWarnings entrySheet={entrySheet} companyName={companyName} />}
    </>
  );
}
