import { studentProfileSchema } from '@engawa/core';
import { changePhoneNumber } from '@engawa/functions/src/auth/changePhoneNumber';
import { chooseStudentRole } from '@engawa/functions/src/auth/chooseStudentRole';
import { recordActivity } from '@engawa/functions/src/auth/recordActivity';
import { findDocument } from '@engawa/functions/src/runtime/documents';
import { describe, expect, it } from 'vitest';
import { receiveCode } from '../../support/auth';
import { generatePhoneNumber } from '../../support/builders';
import { buildWrongCode } from '../../support/buildWrongCode';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createCompany, createRecruiter, createStudent, createUser } from '../../support/creators';

const context = createTestContext();

async function readUserField(userId: string, field: string) {
  return (await context.firestore.doc(`users/${userId}`).get()).get(field);
}

function readProfile(userId: string) {
  return findDocument(context.firestore.doc(`studentProfiles/${userId}`), studentProfileSchema);
}

describe('chooseStudentRole', () => {
  it('sets the role on the user document and as a claim', async () => {
    const user = await createUser(context, { role: null });

    await chooseStudentRole(context, buildCaller(user.id), {});

    expect(await readUserField(user.id, 'role')).toBe('student');
    expect((await context.auth.getUser(user.id)).customClaims).toEqual({ role: 'student' });
  });

  it('creates a hidden profile', async () => {
    const user = await createUser(context, { role: null });

    await chooseStudentRole(context, buildCaller(user.id), {});

    expect(await readProfile(user.id)).toMatchObject({ visible: false, isSetupComplete: false });
  });

  it('leaves an existing profile unchanged', async () => {
    const student = await createStudent(context);

    await chooseStudentRole(context, buildCaller(student.id), {});

    expect(await readProfile(student.id)).toMatchObject({
      fullName: student.fullName,
      qrToken: student.qrToken,
    });
  });

  it('refuses a recruiter', async () => {
    const recruiter = await createRecruiter(context, { companyId: (await createCompany(context)).id });

    await expect(chooseStudentRole(context, buildCaller(recruiter.id), {})).rejects.toMatchObject({
      reason: 'role_already_set',
    });
  });

  it('refuses a token whose account is deleted', async () => {
    const user = await createUser(context, { role: null, deletedAt: Date.now() });

    await expect(chooseStudentRole(context, buildCaller(user.id), {})).rejects.toMatchObject({
      reason: 'unauthenticated',
    });
  });
});

describe('changePhoneNumber', () => {
  it('stores a number whose code is right', async () => {
    const student = await createStudent(context);
    const phone = generatePhoneNumber();

    await changePhoneNumber(context, buildCaller(student.id), {
      phone,
      code: await receiveCode(context, phone),
    });

    expect(await readUserField(student.id, 'phone')).toBe(phone);
  });

  it('refuses a wrong code', async () => {
    const student = await createStudent(context);
    const phone = generatePhoneNumber();
    const code = buildWrongCode(await receiveCode(context, phone));

    await expect(changePhoneNumber(context, buildCaller(student.id), { phone, code })).rejects.toMatchObject({
      reason: 'code_mismatch',
    });
  });

  it('refuses the number of another active account', async () => {
    const student = await createStudent(context);
    const { phone } = await createStudent(context);
    const code = await receiveCode(context, phone);

    await expect(changePhoneNumber(context, buildCaller(student.id), { phone, code })).rejects.toMatchObject({
      reason: 'phone_in_use',
    });
  });
});

it('recordActivity renews lastActiveAt', async () => {
  const student = await createStudent(context, {}, { lastActiveAt: 0 });

  await recordActivity(context, buildCaller(student.id), {});

  expect((await readUserField(student.id, 'lastActiveAt')).toMillis()).toBeGreaterThan(0);
});
