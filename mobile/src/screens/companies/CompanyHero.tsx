import type { Company } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { CompanyCover } from '../../components/CompanyCover';
import { CompanyLogo } from '../../components/CompanyLogo';
import { WebsiteLink } from './WebsiteLink';

interface CompanyHeroProps {
  company: Company;
  coverHeight: number;
}

export function CompanyHero({ company, coverHeight }: CompanyHeroProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, replyTimeDays, website } = company;
  return (
    <>
      <View>
        <CompanyCover companyId={id} height={coverHeight} />
      </View>
      <View style={styles.identity}>
        <Row gap="md" align="flex-end" justify="space-between" isWrapping style={styles.logoRow}>
          <CompanyLogo companyId={id} name={name} size={62} hasRing />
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
  identity: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  logoRow: { marginTop: -32, marginBottom: SPACING.sm },
  tagline: { marginTop: SPACING.sm },
});
