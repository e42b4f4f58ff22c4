import type { CompanyMatch } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { InlineIcon } from '../../components/InlineIcon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/tokens';
import { CompanyBanner, BANNER_COVER_HEIGHT } from '../companies/CompanyBanner';
import { ExclusiveTag } from '../postings/ExclusiveTag';
import { BookmarkButton } from './BookmarkButton';
import { CardPostingRow } from './CardPostingRow';

const FILTERED_POSTING_COUNT = 3;

interface CompanyCardProps {
  match: CompanyMatch;
  /** Lists the postings that match Search's filters, instead of only the newest one. */
  isFiltered?: boolean;
}

export function CompanyCard({ match, isFiltered = false }: CompanyCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company, openPostings, matchingPostings } = match;
  const shownPostings = matchingPostings.slice(0, isFiltered ? FILTERED_POSTING_COUNT : 1);
  const hiddenMatchCount = isFiltered ? matchingPostings.length - shownPostings.length : 0;

  function openCompany(): void {
    navigation.navigate('CompanyDetail', { companyId: company.id, appliesSearchFilters: isFiltered });
  }

  return (
    <Card isPadded={false}>
      <Touchable onPress={openCompany}>
        <CompanyBanner company={company} />
        {openPostings.some((posting) => posting.exclusive) && (
          <View style={styles.badge}>
            <ExclusiveTag />
          </View>
        )}
      </Touchable>
      <View style={styles.bookmark}>
        {/* The list recycles cards, and a pending toggle must not move to another company. */}
        <BookmarkButton
          key={company.id}
          variant="card"
          kind="company"
          targetId={company.id}
          name={company.name}
        />
      </View>
      {shownPostings.length > 0 && (
        <Column gap="xs" style={styles.postings}>
          {shownPostings.map((posting) => (
            <CardPostingRow key={posting.id} posting={posting} />
          ))}
        </Column>
      )}
      <Touchable onPress={openCompany} style={styles.footer}>
        {hiddenMatchCount > 0 && (
          <Text variant="caption" weight="medium" color="accent">
            {t('search.moreMatches', { count: hiddenMatchCount })}
          </Text>
        )}
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="caption" color="muted">
            {openPostings.length > 0
              ? t('search.openPostingCount', { count: openPostings.length })
              : t('search.noOpenPostings')}
          </Text>
          {company.replyTimeDays !== null && (
            <Row gap="xs">
              <InlineIcon name="chatbubble-ellipses-outline" size={14} color="success" />
              <Text variant="caption" color="success">
                {t('companies.replyTime', { count: company.replyTimeDays })}
              </Text>
            </Row>
          )}
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  bookmark: { position: 'absolute', top: BANNER_COVER_HEIGHT - SPACING.xs, right: SPACING.xs },
  postings: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: 14 },
});
