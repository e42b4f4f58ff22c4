import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { ErrorState } from './ErrorState';
import { FadeInView } from './FadeInView';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface QueryViewProps<T> {
  query: { data: T | undefined; error: unknown; refetch: () => unknown };
  skeleton: SkeletonShape;
  children: (data: T) => ReactNode;
}

/** Cached data stays on screen when a refetch fails. */
export function QueryView<T>({ query, skeleton, children }: QueryViewProps<T>): ReactElement {
  if (query.data !== undefined) return <FadeInView style={styles.content}>{children(query.data)}</FadeInView>;
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <Skeleton shape={skeleton} />;
}

// The gap of Screen and Section, which hold it.
const styles = StyleSheet.create({ content: { gap: SPACING.md } });
