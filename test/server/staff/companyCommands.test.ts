import { normalizeInviteCode } from '@engawa/core';
import { requireAdmin } from '@engawa/functions/src/runtime/requireCaller';
import { joinCompany } from '@engawa/functions/src/staff/joinCompany';
import { describe, expect, it } from 'vitest';
import { COMPANY_COMMANDS } from '../../../scripts/companyCommands';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createCompany, createUser } from '../../support/creators';

const context = createTestContext();

async function joinWithPrintedCode(output: string) {
  const caller = buildCaller((await createUser(context, { role: null })).id);
  const inviteCode = normalizeInviteCode(output.match(/code: (\S+)/)![1]!)!;
  await joinCompany(context, caller, { inviteCode, displayName: 'Mio Tani', title: '' });
  return requireAdmin(context, caller);
}

describe('create-company', () => {
  it("prints an invite that makes its user the new company's admin", async () => {
    const output = await COMPANY_COMMANDS['create-company'].run(context, [
      '--name',
      'こもれび食品',
      '--industry',
      'food',
      '--prefecture',
      'nagano',
    ]);

    const { companyId } = await joinWithPrintedCode(output);

    expect((await context.firestore.doc(`companies/${companyId}`).get()).get('name')).toBe('こもれび食品');
  });

  it('names the option that is invalid', async () => {
    await expect(
      COMPANY_COMMANDS['create-company'].run(context, [
        '--name',
        'A',
        '--industry',
        'soup',
        '--prefecture',
        'nagano',
      ]),
    ).rejects.toThrow(/industry/);
  });
});

describe('invite-admin', () => {
  it('prints an admin invite for an existing company', async () => {
    const company = await createCompany(context);

    const output = await COMPANY_COMMANDS['invite-admin'].run(context, ['--company', company.id]);

    expect(await joinWithPrintedCode(output)).toMatchObject({ companyId: company.id });
  });

  it('refuses an unknown company', async () => {
    await expect(COMPANY_COMMANDS['invite-admin'].run(context, ['--company', 'unknown'])).rejects.toThrow(
      'companies/unknown is missing',
    );
  });
});

it('set-offer-limit changes the limit and keeps the used count', async () => {
  const company = await createCompany(context);
  const quotaReference = context.firestore.doc(`offerQuotas/${company.id}`);
  await quotaReference.set({ month: '2027-01', usedCount: 7 });

  await COMPANY_COMMANDS['set-offer-limit'].run(context, ['--company', company.id, '--limit', '250']);

  expect((await quotaReference.get()).data()).toEqual({ month: '2027-01', usedCount: 7, monthlyLimit: 250 });
});
