import { type Applicant, applicantSchema, type ApplicationStatus, type Posting } from '@engawa/core';
import { collection, type Firestore, orderBy, query, type Query, where } from 'firebase/firestore';
import type { PagedListState } from '../../components/PagedList';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveList } from '../useLiveList';
import { type LiveQuery, requireData } from '../useLiveQuery';
import { applicationKeys } from './applicationKeys';

type PostingIds = Pick<Posting, 'id' | 'companyId'>;

/** Newest first. */
export function buildApplicantQuery(firestore: Firestore, posting: PostingIds): Query {
  return query(
    collection(firestore, 'applications'),
    where('companyId', '==', posting.companyId),
    where('postingId', '==', posting.id),
    orderBy('createdAt', 'desc'),
  );
}

/** A null `status` lists every status. The saved rows hold no contact details. */
export function useApplicants(
  posting: PostingIds,
  status: ApplicationStatus | null,
): PagedListState<Applicant> {
  return useLiveList({
    queryKey: applicationKeys.byPosting(posting.id, status),
    buildQuery: (firestore) =>
      status === null
        ? buildApplicantQuery(firestore, posting)
        : query(buildApplicantQuery(firestore, posting), where('status', '==', status)),
    schema: applicantSchema,
    getStorageKeys: ({ resume }) => [resume?.photoKey],
    isPersisted: true,
  });
}

export function useApplicant(applicationId: string): LiveQuery<Applicant> {
  return requireData(
    useLiveDocument({
      queryKey: applicationKeys.applicant(applicationId),
      path: `applications/${applicationId}`,
      schema: applicantSchema,
    }),
  );
}
