import {
  buildCompanyQueryKeyGroups,
  type CompanySearchEntry,
  companySearchEntrySchema,
  instantSchema,
  matchCompany,
  type SearchFilters,
} from '@engawa/core';
import {
  and,
  collection,
  documentId,
  FieldPath,
  type Firestore,
  limit,
  or,
  orderBy,
  type Query,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { fetchSnapshots, parseDocuments } from '../documents';
import type { ItemPage } from '../usePagedQuery';

const COMPANY_PAGE_SIZE = 20;

export interface CompanyCursor {
  id: string;
  createdAt: number;
}

function buildNewestFirstQuery(firestore: Firestore, cursor: CompanyCursor | null): Query {
  const companyQuery = query(
    collection(firestore, 'companySearchIndex'),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );
  return cursor ? query(companyQuery, startAfter(new Date(cursor.createdAt), cursor.id)) : companyQuery;
}

/** Ordered by ID, because any other order would need a composite index for each key. */
function buildKeyQuery(firestore: Firestore, keyGroups: string[][], cursor: CompanyCursor | null): Query {
  const groupFilters = keyGroups.map((keys) =>
    and(...keys.map((key) => where(new FieldPath('searchKeys', key), '==', true))),
  );
  const companyQuery = query(
    collection(firestore, 'companySearchIndex'),
    or(...groupFilters),
    orderBy(documentId()),
  );
  return cursor ? query(companyQuery, startAfter(cursor.id)) : companyQuery;
}

/** Reads on while the recheck rejects a whole page, so that only the last page can be empty. */
export async function fetchCompanyPage(
  firestore: Firestore,
  filters: SearchFilters,
  cursor: CompanyCursor | null,
  now: Date,
): Promise<ItemPage<CompanySearchEntry, CompanyCursor>> {
  const keyGroups = buildCompanyQueryKeyGroups(filters);
  const companyQuery =
    keyGroups.length > 0
      ? buildKeyQuery(firestore, keyGroups, cursor)
      : buildNewestFirstQuery(firestore, cursor);
  const snapshots = await fetchSnapshots(query(companyQuery, limit(COMPANY_PAGE_SIZE)));
  const items = parseDocuments(snapshots, companySearchEntrySchema).filter(
    (company) => matchCompany(company, filters, now) !== null,
  );
  const lastSnapshot = snapshots[COMPANY_PAGE_SIZE - 1];
  if (!lastSnapshot) return { items, nextCursor: null };
  const nextCursor = { id: lastSnapshot.id, createdAt: instantSchema.parse(lastSnapshot.get('createdAt')) };
  return items.length > 0 ? { items, nextCursor } : fetchCompanyPage(firestore, filters, nextCursor, now);
}
