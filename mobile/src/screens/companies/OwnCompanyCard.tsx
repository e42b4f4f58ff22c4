import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { useCompany } from '../../data/companies/useCompany';
import { SPACING } from '../../theme/tokens';
import { CompanyBanner } from './CompanyBanner';
import { SectionError } from './SectionError';

export function OwnCompanyCard({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: company, error, refetch } = useCompany(companyId);
  if (!company) {
    return error ? <SectionError error={error} onRetry={refetch} /> : <Skeleton shape="cover" count={1} />;
  }
  return (
    <Card isPadded={false}>
      <CompanyBanner company={company} />
      <Button
        variant="secondary"
        size="medium"
        icon="eye-outline"
        label={t('companies.tab.preview')}
        onPress={() => navigation.navigate('CompanyDetail', { companyId })}
        style={styles.preview}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { margin: SPACING.lg, marginTop: SPACING.md } });
