import { PostingDetailScreen } from '../../screens/postings/PostingDetailScreen';
import type { RouteTable } from '../RouteTable';

export type PostingRouteParams = {
  PostingDetail: { postingId: string };
};

export const POSTING_ROUTES: RouteTable<PostingRouteParams> = {
  PostingDetail: { component: PostingDetailScreen, audience: 'everyone', path: 'postings/:postingId' },
};
