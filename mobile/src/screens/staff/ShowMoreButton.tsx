import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { LiveList } from '../../data/useLiveList';
import { SectionError } from '../companies/SectionError';

/** Pages a list that shares its screen with another, and so cannot load more by scrolling. */
export function ShowMoreButton({
  list,
  label,
}: {
  list: LiveList<unknown>;
  label: string;
}): ReactElement | null {
  if (!list.hasMore) return null;
  if (list.error) return <SectionError error={list.error} onRetry={list.refetch} />;
  return <Button variant="text" label={label} isLoading={list.isLoadingMore} onPress={list.loadMore} />;
}
