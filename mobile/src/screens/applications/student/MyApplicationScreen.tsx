import { type Application, buildThreadId, canWithdrawApplication, getApplicationStage } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { LoadingScreen } from '../../../components/LoadingScreen';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useApplication } from '../../../data/applications/useApplication';
import { useThread } from '../../../data/chat/useThread';
import { useCompany } from '../../../data/companies/useCompany';
import type { ScreenProps } from '../../../navigation/rootParams';
import { ClosureNotice } from '../../account/ClosureNotice';
import { ApplicantIdentity } from '../ApplicantIdentity';
import { ApplicationDocuments } from '../ApplicationDocuments';
import { PostingRow } from '../PostingRow';
import { PipelineProgress } from './PipelineProgress';
import { StageRow } from './StageRow';
import { useConfirmedDecision } from './useConfirmedDecision';

export function MyApplicationScreen({ route }: ScreenProps<'MyApplication'>): ReactElement {
  const { t } = useTranslation();
  const applicationQuery = useApplication(route.params.applicationId);
  if (!applicationQuery.data) {
    return <LoadingScreen title={t('applications.detailTitle')} query={applicationQuery} />;
  }
  return <MyApplication key={applicationQuery.data.id} application={applicationQuery.data} />;
}

function MyApplication({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDecisionProps = useConfirmedDecision(application);
  const { id: applicationId, postingId, resume, entrySheet } = application;
  const thread = useThread(buildThreadId(application.companyId, application.studentId)).data;
  const isCompanyClosed = useCompany(application.companyId).data?.status === 'closed';
  const stage = getApplicationStage(application);

  const footer = stage === 'offer' && (
    <ButtonRow>
      <Button variant="secondary" {...getDecisionProps('declined')} />
      <Button {...getDecisionProps('accepted')} />
    </ButtonRow>
  );

  return (
    <Screen title={t('applications.detailTitle')} footer={footer}>
      {isCompanyClosed && <ClosureNotice closureReason="company_closed" />}
      <Card>
        <PostingRow {...application} />
        <PipelineProgress status={application.status} />
        <Text>{t(`applications.mine.explanation.${stage}`)}</Text>
        <StageRow application={application} />
      </Card>
      <ListGroup>
        {thread && (
          <ListRow
            icon="chatbubble-ellipses-outline"
            title={t('applications.openChat')}
            onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
          />
        )}
        <ListRow
          icon="briefcase-outline"
          title={t('applications.mine.viewPosting')}
          onPress={() => navigation.navigate('PostingDetail', { postingId })}
        />
        <ListRow
          icon="document-text-outline"
          title={t('applications.resumePdf')}
          onPress={() => navigation.navigate('ApplicationPdf', { applicationId })}
        />
      </ListGroup>
      {canWithdrawApplication(application) && (
        <Button variant="secondary" size="medium" {...getDecisionProps('withdrawn')} />
      )}
      {resume && (
        <Section title={t('applications.mine.submittedContent')}>
          <ApplicantIdentity resume={resume} />
          <ApplicationDocuments resume={resume} entrySheet={entrySheet} />
        </Section>
      )}
    </Screen>
  );
}
