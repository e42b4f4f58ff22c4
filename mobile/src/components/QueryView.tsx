import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface QueryViewProps<T> {
  query: { data: T | undefined; error: unknown; refetch: () => unknown };
  skeleton: SkeletonShape;
  children: (data: T) => ReactNode;
}

/** Cached data stays on screen when a refetch fails. */
export function QueryView<T>({ query, skeleton, children }: QueryViewProps<T>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <Skeleton shape={skeleton} />;
}
