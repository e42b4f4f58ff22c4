import {
  buildStudentIndexEntry,
  EMPTY_STUDENT_FILTERS,
  PREFECTURES,
  type StudentFilters,
} from '@engawa/core';
import { chunk, range, sum } from 'es-toolkit';
import { DocumentReference, Query } from 'firebase-admin/firestore';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { searchStudents } from '../../../functions/src/students/searchStudents';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createParties } from '../../support/interests';

const STUDENT_COUNT = 50_000;
const SEED_BATCH_SIZE = 500;
const SEED_TIMEOUT_MS = 600_000;

const context = createTestContext();
const { recruiter, student } = await createParties(context, {
  fullName: '空',
  kana: '',
  school: '青大',
  faculty: '',
});

beforeAll(async () => {
  const { id, ...entry } = buildStudentIndexEntry(student);
  for (const indexes of chunk(range(STUDENT_COUNT), SEED_BATCH_SIZE)) {
    const batch = context.firestore.batch();
    for (const index of indexes) {
      batch.set(context.firestore.doc(`studentSearchIndex/student-${index}`), {
        ...entry,
        gradYear: 2027 + (index % 4),
        prefecture: PREFECTURES[index % PREFECTURES.length],
        updatedAtMs: index,
      });
    }
    await batch.commit();
  }
}, SEED_TIMEOUT_MS);

afterEach(() => vi.restoreAllMocks());

/** Counts as Firestore bills: a read for each document, and one for a query without results. */
function startCountingReads() {
  const documentGet = vi.spyOn(DocumentReference.prototype, 'get');
  const queryGet = vi.spyOn(Query.prototype, 'get');
  return () =>
    documentGet.mock.calls.length +
    sum(queryGet.mock.settledResults.map(({ value }) => Math.max(1, value.size)));
}

describe('the first page among 50,000 students', () => {
  it.each<Partial<StudentFilters>>([
    {},
    { keyword: '青大', gradYear: 2028, prefectures: ['tokyo', 'osaka'] },
  ])('takes 22 reads of the budget of 25 with filters %j', async (filters) => {
    const getReadCount = startCountingReads();

    const { students } = await searchStudents(context, buildCaller(recruiter.id), {
      filters: { ...EMPTY_STUDENT_FILTERS, ...filters },
      cursor: null,
    });

    expect({ studentCount: students.length, readCount: getReadCount() }).toEqual({
      studentCount: 20,
      readCount: 22,
    });
  });
});
