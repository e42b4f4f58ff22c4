import { EMPTY_SEARCH_FILTERS, matchCompany } from '@engawa/core';
import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';
import { useCompanySearchEntry } from '../../data/search/useCompanySearchEntry';
import { requireData } from '../../data/useLiveQuery';
import { useNow } from '../../hooks/useNow';
import { CompanyCard } from './CompanyCard';
import { UnavailableBookmark } from './UnavailableBookmark';

export function BookmarkedCompany({ companyId }: { companyId: string }): ReactElement {
  const now = useNow();
  const { data: company, error } = requireData(useCompanySearchEntry(companyId));
  const match = company && matchCompany(company, EMPTY_SEARCH_FILTERS, now);
  if (match) return <CompanyCard match={match} />;
  if (error) return <UnavailableBookmark kind="company" targetId={companyId} error={error} />;
  return <Skeleton shape="cover" count={1} />;
}
