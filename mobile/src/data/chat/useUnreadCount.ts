import { threadSchema, UNREAD_COUNT_FIELDS } from '@engawa/core';
import { sumBy } from 'es-toolkit';
import { collection, limit, query, where } from 'firebase/firestore';
import { useOptionalMemberSession } from '../auth/useSession';
import { useLiveDocuments } from '../useLiveList';
import { buildPartyFilter } from './buildPartyFilter';
import { chatKeys } from './chatKeys';

/** A badge reads "99+" from here on. */
const MAX_COUNTED_THREAD_COUNT = 100;

/** The unread messages of all the user's threads. 0 for a guest. */
export function useUnreadCount(): number {
  const member = useOptionalMemberSession();
  const unreadField = UNREAD_COUNT_FIELDS[member?.status ?? 'student'];
  const { data: threads = [] } = useLiveDocuments({
    queryKey: chatKeys.unreadThreads(),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'threads'),
        ...(member ? [buildPartyFilter(member)] : []),
        where(unreadField, '>', 0),
        limit(MAX_COUNTED_THREAD_COUNT),
      ),
    schema: threadSchema.pick({ studentUnreadCount: true, companyUnreadCount: true }),
    isEnabled: member !== null,
    isPersisted: true,
  });
  return sumBy(threads, (thread) => thread[unreadField]);
}
