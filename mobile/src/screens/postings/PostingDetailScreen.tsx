import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSession } from '../../data/auth/useSession';
import { usePosting } from '../../data/postings/usePosting';
import type { ScreenProps } from '../../navigation/rootParams';
import { ApplyButton } from '../applications/ApplyButton';
import { BookmarkButton } from '../search/BookmarkButton';
import { PostingDetails } from './PostingDetails';

export function PostingDetailScreen({ route }: ScreenProps<'PostingDetail'>): ReactElement {
  const postingQuery = usePosting(route.params.postingId);
  const posting = postingQuery.data;
  const isRecruiter = useSession().status === 'recruiter';
  return (
    <Screen
      // A link to another posting reuses this screen, and must not inherit its scroll position.
      key={route.params.postingId}
      headerRight={posting && <BookmarkButton kind="posting" targetId={posting.id} name={posting.title} />}
      footer={posting && !isRecruiter && <ApplyButton posting={posting} />}
    >
      <QueryView query={postingQuery} skeleton="detail">
        {(loadedPosting) => <PostingDetails posting={loadedPosting} />}
      </QueryView>
    </Screen>
  );
}
