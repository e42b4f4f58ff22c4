import { isPostingOpen } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCompanySearchEntry } from '../../data/search/useCompanySearchEntry';
import { useNow } from '../../hooks/useNow';

export function HiringSection({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const openCount = useCompanySearchEntry(companyId).data?.postings.filter((posting) =>
    isPostingOpen(posting, now),
  ).length;

  function describePostings(): string | undefined {
    if (openCount === undefined) return undefined;
    return openCount > 0
      ? t('search.openPostingCount', { count: openCount })
      : t('companies.tab.firstPosting');
  }

  return (
    <Section
      title={t('companies.tab.hiring')}
      action={{
        label: t('postings.manage.create'),
        icon: 'add',
        onPress: () => navigation.navigate('NewPosting'),
      }}
    >
      <ListGroup>
        <ListRow
          icon="briefcase-outline"
          title={t('postings.manage.title')}
          subtitle={describePostings()}
          onPress={() => navigation.navigate('ManagePostings')}
        />
        <ListRow
          icon="calendar-outline"
          title={t('companies.tab.events')}
          onPress={() => navigation.navigate('ManageEvents')}
        />
        <ListRow
          icon="cafe-outline"
          title={t('companies.tab.meetings')}
          onPress={() => navigation.navigate('Meetings')}
        />
      </ListGroup>
    </Section>
  );
}
