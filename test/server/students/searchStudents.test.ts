import {
  EMPTY_STUDENT_FILTERS,
  type StudentCursor,
  type StudentFilters,
  type StudentProfile,
} from '@engawa/core';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { searchStudents } from '../../../functions/src/students/searchStudents';
import { updateStudentIndex } from '../../../functions/src/students/updateStudentIndex';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createCompany, createRecruiter, createStudent } from '../../support/creators';
import { createPairBlock } from '../../support/interests';

async function setUp(profiles: Partial<StudentProfile>[]) {
  const context = createTestContext();
  const company = await createCompany(context);
  const recruiter = await createRecruiter(context, { companyId: company.id });
  const students = await Promise.all(profiles.map((profile) => createStudent(context, profile)));
  await Promise.all(students.map(({ id }) => updateStudentIndex(context, id)));

  const fetchPage = (filters: Partial<StudentFilters> = {}, cursor: StudentCursor | null = null) =>
    searchStudents(context, buildCaller(recruiter.id), {
      filters: { ...EMPTY_STUDENT_FILTERS, ...filters },
      cursor,
    });
  const listIds = async (filters?: Partial<StudentFilters>) =>
    (await fetchPage(filters)).students.map(({ id }) => id);
  return { context, company, students, fetchPage, listIds };
}

describe('searchStudents with filters', async () => {
  const { listIds } = await setUp([
    {
      id: 'aoki',
      fullName: '青木 空',
      kana: 'あおき そら',
      school: '青嵐大学',
      gradYear: 2028,
      prefecture: 'tokyo',
      jobHuntStatus: 'searching',
      criteria: ['small_team', 'social_impact', '食に関わる'],
      selfPr: 'エンジニアを目指しています。',
    },
    {
      id: 'morita',
      fullName: 'Kai Morita',
      school: 'Hokuyo Institute',
      gradYear: 2029,
      prefecture: 'osaka',
      jobHuntStatus: 'interviewing',
      criteria: ['small_team'],
      qualifications: [{ id: 'row', name: 'TOEIC 800', obtained: '2026-04-01' }],
      selfPr: '大学祭で青嵐賞、嵐大賞を受賞。',
      email: 'secret@example.com',
      address: 'Umeda',
    },
  ]);

  it.each<[Partial<StudentFilters>, string[]]>([
    [{ keyword: '青嵐大学' }, ['aoki']],
    [{ keyword: 'ＨＯＫＵＹＯ' }, ['morita']],
    [{ keyword: 'ｴﾝｼﾞﾆｱ' }, ['aoki']],
    [{ keyword: '青木空' }, ['aoki']],
    [{ keyword: 'アオキ' }, ['aoki']],
    [{ keyword: '食' }, ['aoki']],
    [{ keyword: 'toeic　kai' }, ['morita']],
    [{ keyword: 'toeic 青木' }, []],
    [{ keyword: 'secret' }, []],
    [{ keyword: 'umeda' }, []],
    [{ gradYear: 2029 }, ['morita']],
    [{ jobHuntStatus: 'searching' }, ['aoki']],
    [{ criteria: ['small_team'] }, ['aoki', 'morita']],
    [{ criteria: ['small_team', 'social_impact'] }, ['aoki']],
    [{ prefectures: ['osaka', 'kyoto'] }, ['morita']],
    [{ prefectures: ['tokyo', 'osaka'], gradYear: 2028, keyword: '大学' }, ['aoki']],
  ])('matches %j with %j', async (filters, expectedIds) => {
    expect(await listIds(filters)).toEqual(expectedIds);
  });
});

describe('searchStudents', () => {
  it('lists the most recently updated student first without filters', async () => {
    const { listIds } = await setUp([
      { id: 'older', updatedAt: 1_000 },
      { id: 'newer', updatedAt: 2_000 },
    ]);

    expect(await listIds()).toEqual(['newer', 'older']);
  });

  it.each([{}, { gradYear: 2028 }])('pages through every student once with filters %j', async (filters) => {
    const { students, fetchPage } = await setUp(range(25).map(() => ({ gradYear: 2028, updatedAt: 1_000 })));

    const firstPage = await fetchPage(filters);
    const lastPage = await fetchPage(filters, firstPage.nextCursor);

    const listedIds = [...firstPage.students, ...lastPage.students].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(students.map(({ id }) => id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('continues past a page that has a malformed entry', async () => {
    const { context, fetchPage } = await setUp(
      range(21).map((index) => ({ id: `student-${index}`, updatedAt: index })),
    );
    await context.firestore.doc('studentSearchIndex/student-1').update({ fullName: null });

    const lastPage = await fetchPage({}, (await fetchPage()).nextCursor);

    expect(lastPage.students).toMatchObject([{ id: 'student-0' }]);
  });

  it('returns only the fields of a card', async () => {
    const { fetchPage } = await setUp([{}]);

    const { students } = await fetchPage();

    expect(Object.keys(students[0]!).sort().join(' ')).toBe(
      'criteria faculty fullName gradYear id jobHuntStatus mediaCount photoKey prefecture school selfPrExcerpt',
    );
  });

  it.each([
    ['hidden', 'studentProfiles', { visible: false }],
    ['without a school', 'studentProfiles', { school: '' }],
    ['suspended', 'users', { isSuspended: true }],
    ['deleted', 'users', { deletedAt: new Date() }],
  ])('drops a student who is now %s', async (_state, collection, fields) => {
    const { context, listIds } = await setUp([{ id: 'changed' }, { id: 'unchanged' }]);

    await context.firestore.doc(`${collection}/changed`).update(fields);
    await updateStudentIndex(context, 'changed');

    expect(await listIds()).toEqual(['unchanged']);
  });

  it.each(['student', 'recruiter'] as const)(
    'omits a student when the %s has blocked the other',
    async (side) => {
      const { context, company, students, listIds } = await setUp([{ id: 'blocked' }, { id: 'unblocked' }]);

      await createPairBlock(context, { company, student: students[0]! }, side);

      expect(await listIds()).toEqual(['unblocked']);
    },
  );

  it('keeps a student who has blocked another company', async () => {
    const { context, students, listIds } = await setUp([{ id: 'listed' }]);

    await createPairBlock(
      context,
      { company: await createCompany(context), student: students[0]! },
      'student',
    );

    expect(await listIds()).toEqual(['listed']);
  });

  it.each([
    ['a guest', null, 'unauthenticated'],
    ['a student', 'caller', 'forbidden'],
  ])('refuses %s', async (_role, callerId, reason) => {
    const { context } = await setUp([{ id: 'caller' }]);

    const search = searchStudents(context, buildCaller(callerId), {
      filters: EMPTY_STUDENT_FILTERS,
      cursor: null,
    });

    await expect(search).rejects.toMatchObject({ reason });
  });
});

it('omits a student who has hidden, before the trigger deletes their entry', async () => {
  const { context, listIds } = await setUp([{ id: 'hidden' }, { id: 'visible' }]);

  await context.firestore.doc('studentProfiles/hidden').update({ visible: false });

  expect(await listIds()).toEqual(['visible']);
});
