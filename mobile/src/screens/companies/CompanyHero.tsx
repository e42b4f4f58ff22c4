import type { Company } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { StoredCompanyCover } from '../media/StoredCompanyCover';
import { StoredCompanyLogo } from '../media/StoredCompanyLogo';
import { IntroVideoButton } from './IntroVideoButton';
import { WebsiteLink } from './WebsiteLink';

interface CompanyHeroProps {
  company: Company;
  coverHeight: number;
}

export function CompanyHero({ company, coverHeight }: CompanyHeroProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, introVideoKey, replyTimeDays, website } = company;
  return (
    <>
      <StoredCompanyCover companyId={id} coverKey={company.coverKey} height={coverHeight}>
        {introVideoKey !== null && (
          <View style={styles.video}>
            <IntroVideoButton storageKey={introVideoKey} />
          </View>
        )}
      </StoredCompanyCover>
      <View style={styles.identity}>
        <Row gap="md" align="flex-end" justify="space-between" isWrapping style={styles.logoRow}>
          <View style={styles.logo}>
            <StoredCompanyLogo companyId={id} name={name} logoKey={company.logoKey} size={62} hasRing />
          </View>
          {replyTimeDays !== null && (
            <Tag
              tone="success"
              icon="chatbubble-ellipses-outline"
              label={t('companies.replyTime', { count: replyTimeDays })}
            />
          )}
        </Row>
        <Text variant="title" role="heading">
          {name}
        </Text>
        <Row gap="xs">
          <Text variant="caption" color="muted">
            {t(`catalog.industry.${company.industry}`)}
            {website !== '' && ' ·'}
          </Text>
          {website !== '' && <WebsiteLink url={website} />}
        </Row>
        {company.tagline !== '' && (
          <Text weight="medium" style={styles.tagline}>
            {company.tagline}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', bottom: 60, alignSelf: 'center' },
  identity: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  logoRow: { marginVertical: SPACING.sm },
  logo: { marginTop: -40 },
  tagline: { marginTop: SPACING.sm },
});
