import { findMostAppliedPostingId } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingScreen } from '../../components/LoadingScreen';
import { Screen } from '../../components/Screen';
import { useApplicationCounts } from '../../data/applications/useApplicationCounts';
import { useRecruiterSession } from '../../data/auth/useSession';
import { useNewestPublishedPosting } from '../../data/postings/useCompanyPostings';
import { PostingApplications } from './recruiter/PostingApplications';

export function ApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newestPostingQuery = useNewestPublishedPosting(useRecruiterSession().companyId);
  const countsQuery = useApplicationCounts();
  const headerProps = { title: t('navigation.applications'), variant: 'tab' } as const;

  const counts = countsQuery.data;
  if (counts === undefined) return <LoadingScreen {...headerProps} query={countsQuery} />;

  const defaultPostingId = findMostAppliedPostingId(counts) ?? newestPostingQuery.data?.id;
  if (defaultPostingId) return <PostingApplications defaultPostingId={defaultPostingId} counts={counts} />;
  if (newestPostingQuery.data === undefined)
    return <LoadingScreen {...headerProps} query={newestPostingQuery} />;
  return (
    <Screen {...headerProps}>
      <EmptyState
        icon="briefcase"
        title={t('applications.company.noPostingsTitle')}
        message={t('applications.company.noPostingsMessage')}
        action={{
          label: t('applications.company.createPosting'),
          onPress: () => navigation.navigate('NewPosting'),
        }}
      />
    </Screen>
  );
}
