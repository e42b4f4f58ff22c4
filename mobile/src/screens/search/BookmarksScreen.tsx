import type { Bookmark } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useBookmarks } from '../../data/search/useBookmarks';
import type { ScreenProps } from '../../navigation/rootParams';
import { BookmarkedCompany } from './BookmarkedCompany';
import { BookmarkedPosting } from './BookmarkedPosting';

export function BookmarksScreen({ navigation }: ScreenProps<'Bookmarks'>): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<Bookmark['kind']>('company');
  const { data, error, refetch } = useBookmarks();
  const items = data?.filter((bookmark) => bookmark.kind === kind);
  const isCompanyList = kind === 'company';
  return (
    <Screen title={t('search.bookmarks.title')} isScrollable={false}>
      <PagedList
        list={{ items, error, refetch, isLoadingMore: false, loadMore: () => undefined }}
        header={
          <SegmentedControl
            value={kind}
            onChange={setKind}
            options={[
              { value: 'company', label: t('search.bookmarks.companies') },
              { value: 'posting', label: t('search.bookmarks.postings') },
            ]}
          />
        }
        keyExtractor={(bookmark) => bookmark.id}
        renderItem={({ id, targetId }) =>
          isCompanyList ? (
            <BookmarkedCompany key={id} companyId={targetId} />
          ) : (
            <BookmarkedPosting key={id} postingId={targetId} />
          )
        }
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
