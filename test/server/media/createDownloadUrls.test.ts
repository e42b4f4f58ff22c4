import { buildBlockId } from '@engawa/core';
import { describe, expect, it } from 'vitest';
import { createDownloadUrls } from '../../../functions/src/media/createDownloadUrls';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import {
  createCompany,
  createInterest,
  createRecruiter,
  createStudent,
  createThread,
} from '../../support/creators';
import { generateStorageKey } from '../../support/media';

const context = createTestContext();
const company = await createCompany(context);
const student = await createStudent(context);
const recruiter = await createRecruiter(context, { companyId: company.id });
const thread = await createThread(context, { company, student });

const KEYS = {
  company: generateStorageKey('companies', company.id),
  recruiter: generateStorageKey('recruiters', recruiter.id),
  student: generateStorageKey('students', student.id),
  thread: generateStorageKey('threads', thread.id),
};
const USER_IDS = {
  guest: null,
  student: student.id,
  recruiter: recruiter.id,
  otherStudent: (await createStudent(context)).id,
  otherRecruiter: (await createRecruiter(context, { companyId: (await createCompany(context)).id })).id,
  suspendedRecruiter: (await createRecruiter(context, { companyId: company.id }, { isSuspended: true })).id,
  deletedRecruiter: (await createRecruiter(context, { companyId: company.id }, { deletedAt: Date.now() })).id,
  removedRecruiter: (await createRecruiter(context, { companyId: company.id }, { companyId: null })).id,
};

async function listSignedKeys(userId: string | null, storageKeys: string[]) {
  return Object.keys((await createDownloadUrls(context, buildCaller(userId), { storageKeys })).urlsByKey);
}

async function canRecruiterRead(studentId: string) {
  return (await listSignedKeys(recruiter.id, [generateStorageKey('students', studentId)])).length === 1;
}

it.each([
  ['guest', ['company']],
  ['student', ['company', 'recruiter', 'student', 'thread']],
  ['recruiter', ['company', 'recruiter', 'student', 'thread']],
  ['otherStudent', ['company', 'recruiter']],
  ['otherRecruiter', ['company', 'recruiter', 'student']],
  ['suspendedRecruiter', ['company']],
  ['deletedRecruiter', ['company']],
  ['removedRecruiter', ['company', 'recruiter']],
] as const)('signs for the %s only the keys of %j', async (userName, ownerNames) => {
  const signedKeys = await listSignedKeys(USER_IDS[userName], Object.values(KEYS));

  expect(signedKeys).toEqual(ownerNames.map((ownerName) => KEYS[ownerName]));
});

it('returns each URL under its own key', async () => {
  const storageKeys = [KEYS.student, KEYS.company, generateStorageKey('students', student.id)];

  const { urlsByKey } = await createDownloadUrls(context, buildCaller(student.id), { storageKeys });

  expect(storageKeys.map((key) => urlsByKey[key])).toEqual(
    storageKeys.map((key) => `https://storage.test/download/${key}`),
  );
});

describe('a hidden student', () => {
  const createHiddenStudent = () => createStudent(context, { visible: false });

  it('is not readable by a company without a relationship', async () => {
    const { id } = await createHiddenStudent();

    expect(await canRecruiterRead(id)).toBe(false);
  });

  it('is readable through a thread', async () => {
    const { studentId } = await createThread(context, { company, student: await createHiddenStudent() });

    expect(await canRecruiterRead(studentId)).toBe(true);
  });

  it('is readable through their Want to talk', async () => {
    const { studentId } = await createInterest(context, { company, student: await createHiddenStudent() });

    expect(await canRecruiterRead(studentId)).toBe(true);
  });

  it('is readable through an application', async () => {
    const { id } = await createHiddenStudent();
    await context.firestore.collection('applications').add({ companyId: company.id, studentId: id });

    expect(await canRecruiterRead(id)).toBe(true);
  });
});

it('signs nothing of a visible student who has blocked the company', async () => {
  const { id } = await createStudent(context);
  await context.firestore.doc(`blocks/${buildBlockId(company.id, id, 'student')}`).set({});

  expect(await canRecruiterRead(id)).toBe(false);
});
