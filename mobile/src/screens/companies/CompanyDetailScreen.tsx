import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCompany } from '../../data/companies/useCompany';
import type { ScreenProps } from '../../navigation/rootParams';
import { CompanyPageView } from './CompanyPageView';

export function CompanyDetailScreen({ route, navigation }: ScreenProps<'CompanyDetail'>): ReactElement {
  const { t } = useTranslation();
  const { companyId, appliesSearchFilters = false } = route.params;
  const companyQuery = useCompany(companyId);
  const company = companyQuery.data;
  if (company?.status === 'active') {
    // A link to another company reuses this screen, and must not inherit its scroll position.
    return <CompanyPageView key={company.id} company={company} appliesSearchFilters={appliesSearchFilters} />;
  }
  return (
    <Screen>
      <QueryView query={companyQuery} skeleton="detail">
        {() => (
          <EmptyState
            tone="neutral"
            icon="business"
            title={t('companies.detail.unavailable')}
            action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
