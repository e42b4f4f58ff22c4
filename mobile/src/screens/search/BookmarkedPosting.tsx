import type { Posting } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';
import { useCompany } from '../../data/companies/useCompany';
import { usePosting } from '../../data/postings/usePosting';
import { PostingCard } from '../postings/PostingCard';
import { BookmarkButton } from './BookmarkButton';
import { UnavailableBookmark } from './UnavailableBookmark';

export function BookmarkedPosting({ postingId }: { postingId: string }): ReactElement {
  const { data: posting, error } = usePosting(postingId);
  if (posting) return <BookmarkedPostingCard posting={posting} />;
  if (error) return <UnavailableBookmark kind="posting" targetId={postingId} error={error} />;
  return <Skeleton shape="card" count={1} />;
}

function BookmarkedPostingCard({ posting }: { posting: Posting }): ReactElement {
  const navigation = useNavigation();
  const company = useCompany(posting.companyId).data;
  return (
    <PostingCard
      posting={posting}
      companyName={company?.name}
      onPress={() => navigation.navigate('PostingDetail', { postingId: posting.id })}
      action={<BookmarkButton variant="card" kind="posting" targetId={posting.id} name={posting.title} />}
    />
  );
}
