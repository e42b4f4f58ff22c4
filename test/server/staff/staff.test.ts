import type { Company } from '@engawa/core';
import { requireRecruiter } from '@engawa/functions/src/runtime/requireCaller';
import { createInvite } from '@engawa/functions/src/staff/createInvite';
import { joinCompany } from '@engawa/functions/src/staff/joinCompany';
import { removeRecruiter } from '@engawa/functions/src/staff/removeRecruiter';
import { revokeInvite } from '@engawa/functions/src/staff/revokeInvite';
import { setRecruiterAdmin } from '@engawa/functions/src/staff/setRecruiterAdmin';
import { millisecondsInDay } from 'date-fns/constants';
import { beforeEach, describe, expect, it } from 'vitest';
import { advanceClock } from '../../support/auth';
import { buildCaller, createTestContext, type TestContext } from '../../support/createTestContext';
import { createCompany, createRecruiter, createStudent, createUser } from '../../support/creators';

let context: TestContext;
let company: Company;
let adminId: string;

beforeEach(async () => {
  context = createTestContext();
  company = await createCompany(context);
  adminId = await createColleague({ isAdmin: true });
});

async function createColleague(overrides = {}) {
  return (await createRecruiter(context, { companyId: company.id, ...overrides })).id;
}

async function requestInvite(callerId = adminId) {
  return (await createInvite(context, buildCaller(callerId), { requestId: 'request-1' })).inviteCode;
}

async function redeemInvite(inviteCode: string, userId?: string) {
  const joiningId = userId ?? (await createUser(context, { role: null })).id;
  await joinCompany(context, buildCaller(joiningId), { inviteCode, displayName: 'Mio Tani', title: '' });
  return joiningId;
}

function readMembership(userId: string) {
  return requireRecruiter(context, buildCaller(userId));
}

describe('invites', () => {
  it('makes the user a recruiter of the company, without admin rights', async () => {
    const userId = await redeemInvite(await requestInvite());

    expect(await readMembership(userId)).toMatchObject({
      role: 'recruiter',
      companyId: company.id,
      isAdmin: false,
    });
  });

  it('admits one of two users who redeem a code at once', async () => {
    const inviteCode = await requestInvite();

    const results = await Promise.allSettled([redeemInvite(inviteCode), redeemInvite(inviteCode)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('expires after 7 days', async () => {
    const inviteCode = await requestInvite();
    advanceClock(context, 7 * millisecondsInDay + 3_600_000);

    await expect(redeemInvite(inviteCode)).rejects.toMatchObject({ reason: 'invite_invalid' });
  });

  it('refuses a student', async () => {
    const student = await createStudent(context);

    await expect(redeemInvite(await requestInvite(), student.id)).rejects.toMatchObject({
      reason: 'role_already_set',
    });
  });

  it('returns the same code for a repeated requestId', async () => {
    expect(await requestInvite()).toBe(await requestInvite());
  });

  it('is created only by an admin', async () => {
    await expect(requestInvite(await createColleague())).rejects.toMatchObject({ reason: 'forbidden' });
  });

  it('stops working once revoked', async () => {
    const inviteCode = await requestInvite();

    await revokeInvite(context, buildCaller(adminId), { inviteCode });

    await expect(redeemInvite(inviteCode)).rejects.toMatchObject({ reason: 'invite_invalid' });
  });

  it("is not revoked by another company's admin", async () => {
    const inviteCode = await requestInvite();
    const otherAdminId = await createColleague({
      companyId: (await createCompany(context)).id,
      isAdmin: true,
    });

    await revokeInvite(context, buildCaller(otherAdminId), { inviteCode });

    await expect(redeemInvite(inviteCode)).resolves.toBeTruthy();
  });
});

describe('membership', () => {
  it('promotes a recruiter', async () => {
    const userId = await createColleague();

    await setRecruiterAdmin(context, buildCaller(adminId), { userId, isAdmin: true });

    expect(await readMembership(userId)).toMatchObject({ isAdmin: true });
  });

  it('does not let a recruiter promote themselves', async () => {
    const userId = await createColleague();

    await expect(
      setRecruiterAdmin(context, buildCaller(userId), { userId, isAdmin: true }),
    ).rejects.toMatchObject({ reason: 'forbidden' });
  });

  it("ends a removed recruiter's access", async () => {
    const userId = await createColleague();

    await removeRecruiter(context, buildCaller(adminId), { userId });

    await expect(readMembership(userId)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  it('lets a removed recruiter join again with a new invite', async () => {
    const userId = await createColleague();
    await removeRecruiter(context, buildCaller(adminId), { userId });

    await redeemInvite(await requestInvite(), userId);

    expect(await readMembership(userId)).toMatchObject({ companyId: company.id, removalReason: null });
  });

  it('revokes the invites that a removed admin has seen', async () => {
    const userId = await createColleague({ isAdmin: true });
    const inviteCode = await requestInvite(userId);

    await removeRecruiter(context, buildCaller(adminId), { userId });

    await expect(redeemInvite(inviteCode, userId)).rejects.toMatchObject({ reason: 'invite_invalid' });
  });

  it("cannot remove another company's recruiter", async () => {
    const userId = await createColleague({ companyId: (await createCompany(context)).id });

    await expect(removeRecruiter(context, buildCaller(adminId), { userId })).rejects.toMatchObject({
      reason: 'not_found',
    });
  });

  it('succeeds when an admin repeats their own removal', async () => {
    await createColleague({ isAdmin: true });
    await removeRecruiter(context, buildCaller(adminId), { userId: adminId });

    expect(await removeRecruiter(context, buildCaller(adminId), { userId: adminId })).toEqual({});
  });

  it('refuses to demote the last admin', async () => {
    await expect(
      setRecruiterAdmin(context, buildCaller(adminId), { userId: adminId, isAdmin: false }),
    ).rejects.toMatchObject({ reason: 'last_admin' });
  });

  it('does not count an admin whose number has passed to a new account', async () => {
    await createRecruiter(context, { companyId: company.id, isAdmin: true }, { phone: null });

    await expect(
      setRecruiterAdmin(context, buildCaller(adminId), { userId: adminId, isAdmin: false }),
    ).rejects.toMatchObject({ reason: 'last_admin' });
  });

  it('keeps one admin when two remove each other at once', async () => {
    const otherAdminId = await createColleague({ isAdmin: true });

    await Promise.allSettled([
      removeRecruiter(context, buildCaller(adminId), { userId: otherAdminId }),
      removeRecruiter(context, buildCaller(otherAdminId), { userId: adminId }),
    ]);

    expect((await context.firestore.collection('users').where('isAdmin', '==', true).get()).size).toBe(1);
  });
});
