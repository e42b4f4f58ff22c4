import type { CompanySearchEntry } from '@engawa/core';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useCatalog } from '../../i18n/useCatalog';
import { SPACING } from '../../theme/tokens';
import { StoredCompanyCover } from '../media/StoredCompanyCover';
import { StoredCompanyLogo } from '../media/StoredCompanyLogo';

export const BANNER_COVER_HEIGHT = 76;

/** The top of a company's card: cover, logo, name, facts and tagline. */
export function CompanyBanner({ company }: { company: Omit<CompanySearchEntry, 'postings'> }): ReactElement {
  const { t } = useTranslation();
  const { getPrefectureLabel } = useCatalog();
  const { id, name, employees } = company;
  const facts = compact([
    t(`catalog.industry.${company.industry}`),
    getPrefectureLabel(company.prefecture),
    employees !== null && t('companies.peopleCount', { count: employees }),
  ]);
  return (
    <>
      <StoredCompanyCover companyId={id} coverKey={company.coverKey} height={BANNER_COVER_HEIGHT} />
      <View style={styles.content}>
        <View style={styles.logo}>
          <StoredCompanyLogo companyId={id} name={name} logoKey={company.logoKey} size={46} hasRing />
        </View>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" color="muted">
          {facts.join(' · ')}
        </Text>
        {company.tagline !== '' && <Text style={styles.tagline}>{company.tagline}</Text>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  logo: { marginTop: -26, marginBottom: 6 },
  tagline: { marginTop: 6 },
});
