import { type Invite, inviteSchema } from '@engawa/core';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { type LiveList, useLiveList } from '../useLiveList';
import { staffKeys } from './staffKeys';

const INVITE_PAGE_SIZE = 8;

/** Newest first. `items` stays undefined unless `isAdmin`. Includes expired invites until the clean-up deletes them. */
export function useInvites(companyId: string, isAdmin: boolean): LiveList<Invite> {
  return useLiveList({
    queryKey: staffKeys.invites(companyId),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'invites'),
        where('companyId', '==', companyId),
        orderBy('createdAt', 'desc'),
      ),
    schema: inviteSchema,
    firstPageSize: INVITE_PAGE_SIZE,
    isEnabled: isAdmin,
  });
}
