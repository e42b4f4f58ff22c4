import { type Invite, inviteSchema } from '@engawa/core';
import { collection, query, where } from 'firebase/firestore';
import { useLiveDocuments } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { staffKeys } from './staffKeys';

/** `data` stays undefined unless `isAdmin`. Includes expired invites until the clean-up deletes them. */
export function useInvites(companyId: string, isAdmin: boolean): LiveQuery<Invite[]> {
  return useLiveDocuments({
    queryKey: staffKeys.invites(companyId),
    buildQuery: (firestore) => query(collection(firestore, 'invites'), where('companyId', '==', companyId)),
    schema: inviteSchema,
    isEnabled: isAdmin,
  });
}
