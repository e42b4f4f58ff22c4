import { EMPTY_STUDENT_FILTERS, PREFECTURES, type StudentFilters } from '@engawa/core';
import { range } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';
import { searchStudents } from '../../../functions/src/students/searchStudents';
import { countServerReads } from '../../support/countServerReads';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createParties } from '../../support/interests';
import { seedStudentIndex } from '../../support/seedStudentIndex';

const STUDENT_COUNT = 50_000;
const SEED_TIMEOUT_MS = 600_000;

const context = createTestContext();
const { recruiter, student } = await createParties(context, {
  fullName: '空',
  kana: '',
  school: '青大',
  faculty: '',
});

function buildProfile(index: number) {
  return { ...student, gradYear: 2027 + (index % 4), prefecture: PREFECTURES[index % PREFECTURES.length]! };
}

beforeAll(() => seedStudentIndex(context, range(STUDENT_COUNT).map(buildProfile)), SEED_TIMEOUT_MS);

describe('the first page among 50,000 students', () => {
  it.each<Partial<StudentFilters>>([
    {},
    { keyword: '青大', gradYear: 2028, prefectures: ['tokyo', 'osaka'] },
  ])('takes 23 reads of the budget of 25 with filters %j', async (filters) => {
    const request = { filters: { ...EMPTY_STUDENT_FILTERS, ...filters }, cursor: null };

    const { result, readCount } = await countServerReads(() =>
      searchStudents(context, buildCaller(recruiter.id), request),
    );

    expect({ studentCount: result.students.length, readCount }).toEqual({ studentCount: 20, readCount: 23 });
  });
});
