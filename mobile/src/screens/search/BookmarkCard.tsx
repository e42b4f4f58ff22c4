import { type Bookmark, EMPTY_SEARCH_FILTERS, matchCompany } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useNow } from '../../hooks/useNow';
import { PostingCard } from '../postings/PostingCard';
import { BookmarkButton } from './BookmarkButton';
import { CompanyCard } from './CompanyCard';

/** A bookmark whose company or posting is gone shows as a row, so that it can still be removed. */
export function BookmarkCard({ bookmark }: { bookmark: Bookmark }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { kind, targetId } = bookmark;

  function renderButton(name: string): ReactElement {
    // The list recycles cards, and a pending toggle must not move to another bookmark.
    return <BookmarkButton key={targetId} variant="card" kind={kind} targetId={targetId} name={name} />;
  }

  const match =
    kind === 'company' && bookmark.company && matchCompany(bookmark.company, EMPTY_SEARCH_FILTERS, now);
  if (match) return <CompanyCard match={match} />;
  if (kind === 'posting' && bookmark.posting) {
    return (
      <PostingCard
        posting={bookmark.posting}
        companyName={bookmark.posting.companyName}
        onPress={() => navigation.navigate('PostingDetail', { postingId: targetId })}
        action={renderButton(bookmark.posting.title)}
      />
    );
  }
  const title = t(`search.bookmarks.unavailable.${kind}`);
  return (
    <ListGroup>
      <ListRow title={title} trailing={renderButton(title)} />
    </ListGroup>
  );
}
