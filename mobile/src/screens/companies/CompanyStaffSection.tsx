import type { Recruiter } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useSession } from '../../data/auth/useSession';
import { useCompanyRecruiters } from '../../data/staff/useRecruiters';
import { openSignUpSheet } from '../../stores/signUpSheetStore';
import { SPACING } from '../../theme/tokens';
import { StoredAvatar } from '../media/StoredAvatar';
import { SectionError } from './SectionError';

/** Three cards fill a screen 390 wide. */
const CARD_WIDTH = 114;

export function CompanyStaffSection({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();
  const { status } = useSession();
  const { items, error, refetch, loadMore } = useCompanyRecruiters(companyId);
  const recruiters = items?.filter(({ isSuspended }) => !isSuspended);

  function renderContent(): ReactElement {
    if (status !== 'student' && status !== 'recruiter') {
      return (
        <Notice
          tone="accent"
          icon="people-outline"
          message={t('companies.detail.staffInvitation')}
          action={{ label: t('companies.detail.signUp'), onPress: () => openSignUpSheet('staff') }}
        />
      );
    }
    if (!recruiters) {
      return error ? <SectionError error={error} onRetry={refetch} /> : <Skeleton shape="row" count={2} />;
    }
    if (recruiters.length === 0) return <Text color="muted">{t('companies.detail.noStaff')}</Text>;
    return (
      <FlatList
        horizontal
        focusable
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        data={recruiters}
        renderItem={({ item }) => <StaffCard recruiter={item} />}
        onEndReached={loadMore}
        onEndReachedThreshold={0.5}
      />
    );
  }

  return <Section title={t('companies.detail.staff')}>{renderContent()}</Section>;
}

function StaffCard({ recruiter }: { recruiter: Recruiter }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card isPadded={false} style={[styles.card, { width: CARD_WIDTH * Math.max(1, fontScale) }]}>
      <StoredAvatar name={recruiter.displayName} photoKey={recruiter.photoKey} size={52} />
      <View accessible>
        <Text variant="label" align="center">
          {recruiter.displayName}
        </Text>
        <Text variant="micro" color="muted" align="center">
          {recruiter.title}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
  listContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: { alignItems: 'center', gap: 6, paddingHorizontal: 6, paddingVertical: SPACING.md },
});
