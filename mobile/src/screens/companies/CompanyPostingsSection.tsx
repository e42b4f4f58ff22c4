import { isPostingOpen, matchCompany } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useCompanySearchEntry } from '../../data/search/useCompanySearchEntry';
import { useNow } from '../../hooks/useNow';
import { useSearchFilterStore } from '../../stores/searchFilterStore';
import { PostingCard } from '../postings/PostingCard';
import { SectionError } from './SectionError';

const INITIAL_POSTING_COUNT = 5;

interface CompanyPostingsSectionProps {
  companyId: string;
  appliesSearchFilters: boolean;
}

export function CompanyPostingsSection({
  companyId,
  appliesSearchFilters,
}: CompanyPostingsSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const filters = useSearchFilterStore((state) => state.filters);
  const { data: company, error, refetch } = useCompanySearchEntry(companyId);
  const [showsAll, setShowsAll] = useState(false);

  if (company === undefined) {
    return (
      <Section title={t('companies.detail.postings')}>
        {error ? <SectionError error={error} onRetry={refetch} /> : <Skeleton shape="card" count={1} />}
      </Section>
    );
  }

  const openPostings = company?.postings.filter((posting) => isPostingOpen(posting, now)) ?? [];
  const matchingPostings =
    company && appliesSearchFilters
      ? (matchCompany(company, filters, now)?.matchingPostings ?? [])
      : openPostings;
  const shownPostings = showsAll ? openPostings : matchingPostings.slice(0, INITIAL_POSTING_COUNT);
  const openCount = openPostings.length;
  const isNarrowed = !showsAll && matchingPostings.length < openCount;
  const countLabel = isNarrowed
    ? t('companies.detail.matchingCount', { matchingCount: matchingPostings.length, openCount })
    : t('search.openPostingCount', { count: openCount });
  return (
    <Section title={t('companies.detail.postings')} detail={openCount > 0 ? countLabel : undefined}>
      {openCount === 0 && <Text color="muted">{t('companies.detail.noPostings')}</Text>}
      {shownPostings.map((posting) => (
        <PostingCard
          key={posting.id}
          posting={posting}
          onPress={() => navigation.navigate('PostingDetail', { postingId: posting.id })}
        />
      ))}
      {shownPostings.length < openCount && (
        <Button
          variant="secondary"
          size="medium"
          label={t('companies.detail.showAll', { openCount })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
