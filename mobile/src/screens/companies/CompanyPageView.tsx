import type { Company } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/Column';
import { ExpandableText } from '../../components/ExpandableText';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useSession } from '../../data/auth/useSession';
import { SPACING } from '../../theme/tokens';
import { CompanyEventsSection } from '../events/CompanyEventsSection';
import { CompanyActionButton } from '../interests/CompanyActionButton';
import { CompanyHero } from './CompanyHero';
import { CompanyPageHeader, HEADER_HEIGHT } from './CompanyPageHeader';
import { CompanyPostingsSection } from './CompanyPostingsSection';
import { CompanyStaffSection } from './CompanyStaffSection';
import { CompanyStatistics } from './CompanyStatistics';

/** Below the status bar. */
const COVER_HEIGHT = 186;

interface CompanyPageViewProps {
  company: Company;
  appliesSearchFilters: boolean;
}

export function CompanyPageView({ company, appliesSearchFilters }: CompanyPageViewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const [isCoverVisible, setIsCoverVisible] = useState(true);

  function renderFooter(): ReactElement | null {
    if (session.status !== 'recruiter') return <CompanyActionButton company={company} />;
    if (session.companyId !== company.id) return null;
    return <Notice tone="accent" icon="eye-outline" message={t('companies.detail.previewNotice')} />;
  }

  return (
    <Screen header={null} hasTopInset={false} isScrollable={false} footer={renderFooter()}>
      <CompanyPageHeader company={company} isOverCover={isCoverVisible} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsCoverVisible(nativeEvent.contentOffset.y < COVER_HEIGHT - HEADER_HEIGHT)
        }
      >
        <CompanyHero company={company} coverHeight={insets.top + COVER_HEIGHT} />
        <OfflineBanner />
        <Column gap="md" style={styles.content}>
          <CompanyStatistics company={company} />
          {company.overview !== '' && <ExpandableText text={company.overview} collapsedLineCount={3} />}
          <CompanyStaffSection companyId={company.id} />
          <CompanyPostingsSection companyId={company.id} appliesSearchFilters={appliesSearchFilters} />
          <CompanyEventsSection companyId={company.id} />
          {company.intro !== '' && (
            <Section title={t('companies.detail.introduction')}>
              <ExpandableText text={company.intro} collapsedLineCount={8} />
            </Section>
          )}
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
