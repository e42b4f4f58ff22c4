import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingScreen } from '../../components/LoadingScreen';
import { Screen } from '../../components/Screen';
import { useApplicationCounts } from '../../data/applications/useApplicationCounts';
import { useRecruiterSession } from '../../data/auth/useSession';
import { useCompanyPostings } from '../../data/postings/useCompanyPostings';
import { PostingApplications } from './recruiter/PostingApplications';
import { listPostingCounts } from './recruiter/postingCounts';

export function ApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postingsQuery = useCompanyPostings(useRecruiterSession().companyId);
  const countsQuery = useApplicationCounts();
  const headerProps = { title: t('navigation.applications'), variant: 'tab' } as const;

  if (postingsQuery.data === undefined) return <LoadingScreen {...headerProps} query={postingsQuery} />;
  if (countsQuery.data === undefined) return <LoadingScreen {...headerProps} query={countsQuery} />;

  const [firstEntry, ...otherEntries] = listPostingCounts(postingsQuery.data, countsQuery.data);
  if (firstEntry) return <PostingApplications entries={[firstEntry, ...otherEntries]} />;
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
