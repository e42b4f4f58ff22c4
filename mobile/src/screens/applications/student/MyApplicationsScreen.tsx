import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useMyApplications } from '../../../data/applications/useMyApplications';
import { PostingRow } from '../PostingRow';
import { StageRow } from './StageRow';

export function MyApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('applications.mine.title')} isScrollable={false}>
      <PagedList
        list={useMyApplications()}
        keyExtractor={({ id }) => id}
        skeleton="card"
        renderItem={(application) => (
          <Card onPress={() => navigation.navigate('MyApplication', { applicationId: application.id })}>
            <PostingRow {...application} />
            <StageRow application={application} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="paper-plane"
            title={t('applications.mine.emptyTitle')}
            message={t('applications.mine.emptyMessage')}
            action={{
              label: t('applications.mine.findPostings'),
              onPress: () => navigation.navigate('StudentTabs', { screen: 'Search' }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
