import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { SPACING, type SpacingName } from '../theme/tokens';
import { Column } from './Column';
import { FadeInView } from './FadeInView';
import { Notice } from './Notice';
import { QueryView } from './QueryView';
import type { SkeletonShape } from './Skeleton';
import { Spinner } from './Spinner';
import { useRefreshControl } from './useRefreshControl';

export interface PagedListState<T> {
  /** Undefined until the first page has loaded. */
  items: T[] | undefined;
  error: unknown;
  isLoadingMore: boolean;
  /** Must do nothing when there is no next page. */
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

interface PagedListProps<T> {
  list: PagedListState<T>;
  renderItem: (item: T) => ReactElement;
  keyExtractor: (item: T) => string;
  skeleton: SkeletonShape;
  empty: ReactElement;
  /** Stays mounted in every state, so a search field in it keeps its focus. */
  header?: ReactElement;
  gap?: SpacingName | 0;
}

/** Supplies the screen margin of 16. Use it inside `<Screen isScrollable={false}>`. */
export function PagedList<T>({
  list,
  renderItem,
  keyExtractor,
  skeleton,
  empty,
  header,
  gap = 'md',
}: PagedListProps<T>): ReactElement {
  const refreshControl = useRefreshControl(list.refetch);
  const itemStyle = { paddingBottom: gap && SPACING[gap] };
  return (
    <FlashList
      data={list.items}
      keyExtractor={keyExtractor}
      renderItem={({ item }) => <FadeInView style={itemStyle}>{renderItem(item)}</FadeInView>}
      ListHeaderComponent={
        header && (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        )
      }
      ListEmptyComponent={
        <QueryView query={{ data: list.items, error: list.error, refetch: list.refetch }} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={<PagedListFooter list={list} />}
      onEndReached={() => list.loadMore()}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      // The default keeps the first visible row in place, which hides rows inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function PagedListFooter<T>({ list }: { list: PagedListState<T> }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  // `error` comes from either a refetch or the next page, so a retry repeats both.
  async function retryLoading(): Promise<void> {
    await list.refetch();
    list.loadMore();
  }

  if (list.isLoadingMore) {
    return (
      <View style={styles.spinner}>
        <Spinner />
      </View>
    );
  }
  // While offline, the screen's banner already gives the cause.
  if (!list.items || !list.error || !isOnline) return null;
  return (
    <Notice
      tone="warning"
      message={getErrorMessage(list.error)}
      action={{ label: t('common.retry'), onPress: () => void retryLoading() }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  header: { paddingBottom: SPACING.md },
  spinner: { paddingVertical: SPACING.md },
});
