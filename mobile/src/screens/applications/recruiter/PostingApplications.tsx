import {
  type ApplicationCounts,
  type ApplicationStatus,
  getStatusCounts,
  type Posting,
  sumStatusCounts,
} from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { LoadingScreen } from '../../../components/LoadingScreen';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useApplicants } from '../../../data/applications/useApplicants';
import { useExportApplicants } from '../../../data/applications/useExportApplicants';
import { useRecruiterSession } from '../../../data/auth/useSession';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ApplicantCard } from './ApplicantCard';
import { PostingSelector } from './PostingSelector';
import { StatusFilter } from './StatusFilter';
import { useSelectedPosting } from './useSelectedPosting';

interface PostingApplicationsProps {
  defaultPostingId: string;
  counts: ApplicationCounts | null;
}

export function PostingApplications({ defaultPostingId, counts }: PostingApplicationsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { companyId } = useRecruiterSession();
  const { postingId, postingQuery, selectPosting } = useSelectedPosting(defaultPostingId);
  const [status, setStatus] = useState<ApplicationStatus | null>(null);
  const applicants = useApplicants({ id: postingId, companyId }, status);
  const exportAction = useExportApplicants();
  const headerProps = { title: t('navigation.applications'), variant: 'tab' } as const;

  const posting = postingQuery.data;
  if (!posting) return <LoadingScreen {...headerProps} query={postingQuery} />;
  const statusCounts = getStatusCounts(counts, postingId);

  function switchPosting(nextPosting: Posting): void {
    selectPosting(nextPosting);
    setStatus(null);
  }

  const exportButton = (
    <IconButton
      icon="share-outline"
      label={t('applications.company.exportCsv')}
      isDisabled={!isOnline || exportAction.isPending || sumStatusCounts(statusCounts) === 0}
      onPress={() => exportAction.run(posting)}
    />
  );
  const emptyState =
    status === null ? (
      <EmptyState
        icon="file-tray"
        title={t('applications.company.emptyTitle')}
        message={t('applications.company.emptyMessage')}
        action={{
          label: t('applications.company.findStudents'),
          onPress: () => navigation.navigate('RecruiterTabs', { screen: 'Students' }),
        }}
      />
    ) : (
      <EmptyState
        tone="neutral"
        icon="funnel"
        title={t('applications.company.noMatchTitle')}
        action={{ label: t('applications.company.showAll'), onPress: () => setStatus(null) }}
      />
    );

  return (
    <Screen {...headerProps} headerRight={exportButton} isScrollable={false}>
      <PagedList
        list={applicants}
        keyExtractor={({ id }) => id}
        renderItem={(applicant) => <ApplicantCard applicant={applicant} />}
        skeleton="row"
        empty={emptyState}
        header={
          <Card>
            <PostingSelector counts={counts} posting={posting} onSelect={switchPosting} />
            <StatusFilter statusCounts={statusCounts} selectedStatus={status} onChange={setStatus} />
          </Card>
        }
      />
    </Screen>
  );
}
