import { type BookmarkKind, MAX_BOOKMARK_COUNT } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useBookmarkedIds, useBookmarks } from '../../data/search/useBookmarks';
import type { ScreenProps } from '../../navigation/rootParams';
import { BookmarkCard } from './BookmarkCard';

export function BookmarksScreen({ navigation }: ScreenProps<'Bookmarks'>): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<BookmarkKind>('company');
  const list = useBookmarks(kind);
  const usedCount = useBookmarkedIds(kind)?.length ?? 0;
  const isCompanyList = kind === 'company';
  return (
    <Screen title={t('search.bookmarks.title')} isScrollable={false}>
      <PagedList
        list={list}
        header={
          <>
            <SegmentedControl
              value={kind}
              onChange={setKind}
              options={[
                { value: 'company', label: t('search.bookmarks.companies') },
                { value: 'posting', label: t('search.bookmarks.postings') },
              ]}
            />
            {usedCount > 0 && (
              <Text variant="caption" color="muted">
                {t('search.bookmarks.usage', { usedCount, limit: MAX_BOOKMARK_COUNT })}
              </Text>
            )}
          </>
        }
        keyExtractor={({ targetId }) => targetId}
        renderItem={(bookmark) => <BookmarkCard bookmark={bookmark} />}
        skeleton={isCompanyList ? 'cover' : 'card'}
        empty={
          <EmptyState
            icon="bookmark"
            title={t(isCompanyList ? 'search.bookmarks.noCompanies' : 'search.bookmarks.noPostings')}
            message={t(
              isCompanyList ? 'search.bookmarks.noCompaniesHint' : 'search.bookmarks.noPostingsHint',
            )}
            action={{
              label: t('search.bookmarks.browse'),
              onPress: () => navigation.popTo('StudentTabs', { screen: 'Search' }),
            }}
          />
        }
      />
    </Screen>
  );
}
