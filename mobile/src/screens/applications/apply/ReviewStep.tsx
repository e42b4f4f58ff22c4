import { getErrorReason, isEntrySheetWithinLimits, isPostingOpen, type Posting } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FooterNote } from '../../../components/FooterNote';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import type { Submission } from '../../../data/applications/applicationWrites';
import type { Action } from '../../../data/useAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { ApplicantIdentity } from '../ApplicantIdentity';
import { ApplicationDocuments } from '../ApplicationDocuments';
import { getClosureKey } from '../getClosureKey';
import { PostingRow } from '../PostingRow';
import { SubmissionWarnings } from './SubmissionWarnings';

interface ReviewStepProps {
  posting: Posting;
  submission: Submission;
  isProfileVisible: boolean;
  submitAction: Action<Submission>;
}

export function ReviewStep({
  posting,
  submission,
  isProfileVisible,
  submitAction,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const now = useNow();
  const { companyName, resume, entrySheet } = submission;
  const { error } = submitAction;

  function getDisabledReason(): string | null {
    if (!isPostingOpen(posting, now)) return t(getClosureKey(posting));
    if (entrySheet && !isEntrySheetWithinLimits(entrySheet)) return t('applications.apply.overLimit');
    return isOnline ? null : t('errors.offline');
  }
  const disabledReason = getDisabledReason();
  // The rules do not say why they refuse, and a block must not be revealed.
  const errorMessage =
    getErrorReason(error) === 'forbidden' ? t('applications.apply.refused') : getErrorMessage(error);

  const footer = (
    <>
      {disabledReason && <FooterNote message={disabledReason} />}
      {!disabledReason && !!error && (
        <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />
      )}
      <Button
        icon="paper-plane"
        label={t('applications.apply.submit')}
        isLoading={submitAction.isPending}
        isDisabled={disabledReason !== null}
        onPress={() => submitAction.run(submission)}
      />
    </>
  );

  return (
    <Screen title={t('applications.apply.reviewTitle')} footer={footer}>
      <Card variant="surface">
        <PostingRow {...submission} />
        <Text variant="caption" color="muted">
          {t('applications.apply.reviewIntro', { companyName })}
        </Text>
      </Card>
      {!isProfileVisible && (
        <Notice
          tone="accent"
          icon="eye-outline"
          message={t('applications.apply.hiddenProfile', { companyName })}
        />
      )}
      <SubmissionWarnings submission={submission} posting={posting} />
      <Section title={t('applications.apply.content')}>
        <ApplicantIdentity resume={resume} />
        <ApplicationDocuments resume={resume} entrySheet={entrySheet} />
      </Section>
    </Screen>
  );
}
