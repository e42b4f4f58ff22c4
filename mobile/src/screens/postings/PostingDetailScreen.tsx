import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { usePosting } from '../../data/postings/usePosting';
import type { ScreenProps } from '../../navigation/rootParams';
import { BookmarkButton } from '../search/BookmarkButton';
import { PostingDetails } from './PostingDetails';

export function PostingDetailScreen({ route }: ScreenProps<'PostingDetail'>): ReactElement {
  const postingQuery = usePosting(route.params.postingId);
  const posting = postingQuery.data;
  return (
    <Screen
      headerRight={posting && <BookmarkButton kind="posting" targetId={posting.id} name={posting.title} />}
    >
      <QueryView query={postingQuery} skeleton="detail">
        {(loadedPosting) => <PostingDetails posting={loadedPosting} />}
      </QueryView>
    </Screen>
  );
}
