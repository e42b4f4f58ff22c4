import { type ApplicationStatus, sumStatusCounts } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useApplicants } from '../../../data/applications/useApplicants';
import { useExportApplicants } from '../../../data/applications/useExportApplicants';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ApplicantCard } from './ApplicantCard';
import type { PostingCounts } from './postingCounts';
import { PostingSelector } from './PostingSelector';
import { StatusFilter } from './StatusFilter';

export function PostingApplications({
  entries,
}: {
  entries: [PostingCounts, ...PostingCounts[]];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // The order of `entries` follows the counts, so the first choice is kept while they change.
  const [postingId, setPostingId] = useState(entries[0].posting.id);
  const [status, setStatus] = useState<ApplicationStatus | null>(null);
  const { posting, statusCounts } = entries.find((entry) => entry.posting.id === postingId) ?? entries[0];
  const applicants = useApplicants(posting, status);
  const exportAction = useExportApplicants();

  function selectPosting(selectedPostingId: string): void {
    setPostingId(selectedPostingId);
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
    <Screen
      title={t('navigation.applications')}
      variant="tab"
      headerRight={exportButton}
      isScrollable={false}
    >
      <PagedList
        list={applicants}
        keyExtractor={({ id }) => id}
        renderItem={(applicant) => <ApplicantCard applicant={applicant} />}
        skeleton="row"
        empty={emptyState}
        header={
          <Card>
            <PostingSelector entries={entries} posting={posting} onSelect={selectPosting} />
            <StatusFilter statusCounts={statusCounts} selectedStatus={status} onChange={setStatus} />
          </Card>
        }
      />
    </Screen>
  );
}
