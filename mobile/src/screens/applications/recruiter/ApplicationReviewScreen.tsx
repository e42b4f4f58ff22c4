import { type Applicant, buildThreadId, getErrorReason } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { LoadingScreen } from '../../../components/LoadingScreen';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useApplicant } from '../../../data/applications/useApplicants';
import { useApplication } from '../../../data/applications/useApplication';
import { useThread } from '../../../data/chat/useThread';
import type { ScreenProps } from '../../../navigation/rootParams';
import { ApplicantIdentity } from '../ApplicantIdentity';
import { ApplicationDates } from '../ApplicationDates';
import { ApplicationDocuments } from '../ApplicationDocuments';
import { StatusControl } from './StatusControl';

export function ApplicationReviewScreen({ route }: ScreenProps<'ApplicationReview'>): ReactElement {
  const { t } = useTranslation();
  const applicantQuery = useApplicant(route.params.applicationId);
  if (!applicantQuery.data)
    return <LoadingScreen title={t('applications.detailTitle')} query={applicantQuery} />;
  return <ApplicationReview key={applicantQuery.data.id} applicant={applicantQuery.data} />;
}

function ApplicationReview({ applicant }: { applicant: Applicant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const thread = useThread(buildThreadId(applicant.companyId, applicant.studentId)).data;
  const footer = thread && (
    <Button
      icon="chatbubble-ellipses"
      label={t('applications.openChat')}
      onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
    />
  );
  return (
    <Screen title={t('applications.detailTitle')} footer={footer}>
      <ApplicantIdentity resume={applicant.resume} isLarge />
      <Card>
        <Column gap="xs">
          <Row gap="sm" isWrapping>
            <Text weight="medium" style={styles.posting}>
              {applicant.postingTitle}
            </Text>
            <StatusControl applicant={applicant} />
          </Row>
          <ApplicationDates application={applicant} />
        </Column>
      </Card>
      <SubmittedDocuments applicant={applicant} />
    </Screen>
  );
}

/** Parses the copies separately, so that an application with a malformed one can still be decided. */
function SubmittedDocuments({ applicant }: { applicant: Applicant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: applicationId, studentId } = applicant;
  const applicationQuery = useApplication(applicationId);

  if (getErrorReason(applicationQuery.error) === 'not_found') {
    return (
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        message={t('applications.company.malformedContent')}
      />
    );
  }
  return (
    <QueryView query={applicationQuery} skeleton="detail">
      {({ resume, entrySheet }) =>
        resume === null ? (
          <Notice
            tone="neutral"
            icon="information-circle-outline"
            message={t('applications.company.deletedContent')}
          />
        ) : (
          <>
            <ListGroup>
              <ListRow
                icon="document-text-outline"
                title={t('applications.resumePdf')}
                onPress={() => navigation.navigate('ApplicationPdf', { applicationId })}
              />
              <ListRow
                icon="person-outline"
                title={t('applications.company.viewProfile')}
                onPress={() => navigation.navigate('StudentDetail', { studentId })}
              />
            </ListGroup>
            <ApplicationDocuments resume={resume} entrySheet={entrySheet} />
          </>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ posting: { flexGrow: 1, flexBasis: '55%' } });
