import { describe, expect, it } from 'vitest';
import { applyCompanyStatus } from '../../../functions/src/account/applyCompanyStatus';
import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { previewAccountDeletion } from '../../../functions/src/account/previewAccountDeletion';
import { verifyCode } from '../../../functions/src/auth/verifyCode';
import { requireAccount } from '../../../functions/src/runtime/requireCaller';
import { createInvite } from '../../../functions/src/staff/createInvite';
import { readFields } from '../../support/account';
import { readTokenUserId, receiveCode } from '../../support/auth';
import { createChat, readThread } from '../../support/chat';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createCompany, createRecruiter, createStudent } from '../../support/creators';
import { generateStorageKey } from '../../support/media';

const context = createTestContext();

function requestDeletion(userId: string | null, closesCompany = false) {
  return deleteAccount(context, buildCaller(userId), { closesCompany });
}

async function createAdmin(userOverrides = {}) {
  const { id: companyId } = await createCompany(context);
  return { companyId, admin: await createRecruiter(context, { companyId, isAdmin: true }, userOverrides) };
}

it('ends access before any data is erased', async () => {
  const student = await createStudent(context);

  await requestDeletion(student.id);

  await expect(requireAccount(context, buildCaller(student.id))).rejects.toMatchObject({
    reason: 'unauthenticated',
  });
});

it('lets the number sign up again as a new person', async () => {
  const { id, phone } = await createStudent(context);
  await requestDeletion(id);

  const code = await receiveCode(context, phone);
  const { customToken } = await verifyCode(context, buildCaller(null), { phone, code, requestId: 'request' });

  expect(await readFields(context, `users/${readTokenUserId(customToken)}`)).toMatchObject({
    phone,
    role: null,
  });
});

it('succeeds when it is repeated', async () => {
  const student = await createStudent(context);
  await requestDeletion(student.id);

  expect(await requestDeletion(student.id)).toEqual({});
});

it('refuses a guest', async () => {
  await expect(requestDeletion(null)).rejects.toMatchObject({ reason: 'unauthenticated' });
});

describe('an admin with a colleague', () => {
  it('must hand over first', async () => {
    const { companyId, admin } = await createAdmin();
    await createRecruiter(context, { companyId });

    await expect(requestDeletion(admin.id, true)).rejects.toMatchObject({ reason: 'last_admin' });
  });

  it.each([
    { state: 'is an admin too', isAdmin: true, isSuspended: false, expectedEffect: 'none' },
    { state: 'is not an admin', isAdmin: false, isSuspended: false, expectedEffect: 'handover_required' },
    { state: 'is suspended', isAdmin: false, isSuspended: true, expectedEffect: 'none' },
  ])('sees $expectedEffect when the colleague $state', async ({ isAdmin, isSuspended, expectedEffect }) => {
    const { companyId, admin } = await createAdmin();
    await createRecruiter(context, { companyId, isAdmin }, { isSuspended });

    const { companyEffect } = await previewAccountDeletion(context, buildCaller(admin.id), {});

    expect(companyEffect).toBe(expectedEffect);
  });

  it('leaves without a handover while suspended', async () => {
    const { companyId, admin } = await createAdmin({ isSuspended: true });
    await createRecruiter(context, { companyId });

    expect(await requestDeletion(admin.id)).toEqual({});
  });

  it('voids the open invites', async () => {
    const { companyId, admin } = await createAdmin();
    await createRecruiter(context, { companyId, isAdmin: true });
    const { inviteCode } = await createInvite(context, buildCaller(admin.id), { requestId: 'request' });

    await requestDeletion(admin.id);

    expect(await readFields(context, `invites/${inviteCode}`)).toBeUndefined();
  });

  it('cannot leave at the same moment as the only other admin', async () => {
    const { companyId, admin } = await createAdmin();
    const secondAdmin = await createRecruiter(context, { companyId, isAdmin: true });
    await createRecruiter(context, { companyId });

    const results = await Promise.allSettled([requestDeletion(admin.id), requestDeletion(secondAdmin.id)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe("a company's only member", () => {
  it('is refused without having agreed to close the company', async () => {
    const { admin } = await createAdmin();

    await expect(requestDeletion(admin.id)).rejects.toMatchObject({ reason: 'conflict' });
  });

  it("closes the company's threads", async () => {
    const { company, recruiter, thread } = await createChat(context);

    await requestDeletion(recruiter.id, true);
    await applyCompanyStatus(context, company.id);

    expect(await readThread(context, thread.id)).toMatchObject({
      isOpen: false,
      closureReason: 'company_closed',
    });
  });

  it("deletes the company's files except its logo", async () => {
    const { companyId, admin } = await createAdmin();
    const logoKey = generateStorageKey('companies', companyId);
    const introVideoKey = generateStorageKey('companies', companyId, 'video');
    await context.firestore.doc(`companies/${companyId}`).update({ logoKey, introVideoKey });
    context.storedObjects.set(logoKey, 0).set(introVideoKey, 0);

    await requestDeletion(admin.id, true);
    await applyCompanyStatus(context, companyId);

    expect([...context.storedObjects.keys()]).toEqual([logoKey]);
  });
});
