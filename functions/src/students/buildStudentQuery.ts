import {
  buildCriterionKey,
  buildKeywordQueryKeys,
  type StudentCursor,
  type StudentFilters,
  studentIndexEntrySchema,
} from '@engawa/core';
import { FieldPath, Filter, type Firestore, type Query } from 'firebase-admin/firestore';

function buildConditions({
  keyword,
  gradYear,
  criteria,
  prefectures,
  jobHuntStatus,
}: StudentFilters): Filter[] {
  const searchKeys = [...criteria.map(buildCriterionKey), ...buildKeywordQueryKeys(keyword)];
  return [
    ...searchKeys.map((key) => Filter.where(new FieldPath('searchKeys', key), '==', true)),
    ...(gradYear === null ? [] : [Filter.where('gradYear', '==', gradYear)]),
    ...(jobHuntStatus === null ? [] : [Filter.where('jobHuntStatus', '==', jobHuntStatus)]),
    ...(prefectures.length === 0 ? [] : [Filter.where('prefecture', 'in', prefectures)]),
  ];
}

/**
 * Unfiltered, the most recently updated students come first. Equality filters need no composite index only
 * in document order, so a filtered query keeps that order.
 */
export function buildStudentQuery(
  firestore: Firestore,
  filters: StudentFilters,
  cursor: StudentCursor | null,
): Query {
  const entries = firestore
    .collection('studentSearchIndex')
    .select(...Object.keys(studentIndexEntrySchema.shape));
  const conditions = buildConditions(filters);
  if (conditions.length === 0) {
    const query = entries.orderBy('updatedAtMs', 'desc').orderBy(FieldPath.documentId(), 'desc');
    return cursor ? query.startAfter(cursor.updatedAtMs, cursor.id) : query;
  }
  const query = entries.where(Filter.and(...conditions)).orderBy(FieldPath.documentId());
  return cursor ? query.startAfter(cursor.id) : query;
}
