import type { PostingStatus } from '@engawa/core';
import { EditPostingScreen } from '../../screens/postings/EditPostingScreen';
import { ManagePostingsScreen } from '../../screens/postings/ManagePostingsScreen';
import { NewPostingScreen } from '../../screens/postings/NewPostingScreen';
import { PostingDetailScreen } from '../../screens/postings/PostingDetailScreen';
import type { RouteTable } from '../RouteTable';

export type PostingRouteParams = {
  PostingDetail: { postingId: string };
  ManagePostings: { status?: PostingStatus } | undefined;
  NewPosting: undefined;
  EditPosting: { postingId: string; showsPublishErrors?: boolean };
};

export const POSTING_ROUTES: RouteTable<PostingRouteParams> = {
  PostingDetail: { component: PostingDetailScreen, audience: 'everyone', path: 'postings/:postingId' },
  ManagePostings: { component: ManagePostingsScreen, audience: 'recruiter', path: 'company/postings' },
  NewPosting: { component: NewPostingScreen, audience: 'recruiter' },
  EditPosting: { component: EditPostingScreen, audience: 'recruiter' },
};
