import { listAnswerWarnings, type Posting } from '@engawa/core';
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
  posting: Posting;
}

export function SubmissionWarnings({ submission, posting }: SubmissionWarningsProps): ReactElement {
  const { t } = useTranslation();
  const { companyName, resume, entrySheet } = submission;
  const companyNames = useCompanyNames(companyName);
  const motivationWarnings = listAnswerWarnings(
    { a: resume.motivation, characterLimit: null },
    companyNames,
  ).filter(({ kind }) => kind !== 'unanswered');
  const isGradYearEligible =
    posting.gradYears.length === 0 || posting.gradYears.some((year) => year === resume.gradYear);
  return (
    <>
      {!isGradYearEligible && (
        <Notice tone="warning" icon="school-outline" message={t('applications.apply.otherGradYear')} />
      )}
      {posting.questions.length > 0 && entrySheet === null && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t('applications.apply.questionsSkipped')}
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
