import {
  getCounterpartPictureKey,
  type Interest,
  type InterestDirection,
  interestSchema,
} from '@engawa/core';
import { collection, orderBy, query, where } from 'firebase/firestore';
import type { PagedListState } from '../../components/PagedList';
import { useMemberSession } from '../auth/useSession';
import { buildPartyFilter } from '../chat/buildPartyFilter';
import { useLiveList } from '../useLiveList';
import { interestKeys } from './interestKeys';

/** The student's or the company's interests of one direction, newest first. */
export function useInterestList(direction: InterestDirection): PagedListState<Interest> {
  const session = useMemberSession();
  return useLiveList({
    queryKey: interestKeys.list(direction),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'interests'),
        buildPartyFilter(session),
        where('direction', '==', direction),
        orderBy('createdAt', 'desc'),
      ),
    schema: interestSchema,
    getStorageKeys: (interest) => [
      getCounterpartPictureKey(interest, session.status),
      interest.senderProfile?.photoKey,
    ],
    isPersisted: true,
  });
}
