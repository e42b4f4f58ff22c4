import { millisecondsInDay } from 'date-fns/constants';
import { beforeEach, describe, expect, it } from 'vitest';
import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { changePhoneNumber } from '../../../functions/src/auth/changePhoneNumber';
import { verifyCode } from '../../../functions/src/auth/verifyCode';
import { SAFETY_COMMANDS } from '../../../scripts/safetyCommands';
import { advanceClock, receiveCode } from '../../support/auth';
import { buildCaller, createTestContext, type TestContext } from '../../support/createTestContext';
import { createStudent } from '../../support/creators';

const PHONE = '+819012345678';
let context: TestContext;
let userId: string;

beforeEach(async () => {
  context = createTestContext();
  userId = (await createStudent(context, {}, { phone: PHONE, isSuspended: true })).id;
  await deleteAccount(context, buildCaller(userId), { closesCompany: false });
});

async function signUp() {
  const code = await receiveCode(context, PHONE);
  return verifyCode(context, buildCaller(null), { phone: PHONE, code, requestId: 'request' });
}

describe('the number of an account that was deleted while suspended', () => {
  it('cannot sign up for 90 days', async () => {
    advanceClock(context, 89 * millisecondsInDay);
    await expect(signUp()).rejects.toMatchObject({ reason: 'phone_suspended' });

    advanceClock(context, 2 * millisecondsInDay);
    await expect(signUp()).resolves.toHaveProperty('customToken');
  });

  it('cannot become the number of another account', async () => {
    const caller = buildCaller((await createStudent(context)).id);
    const request = { phone: PHONE, code: await receiveCode(context, PHONE) };

    await expect(changePhoneNumber(context, caller, request)).rejects.toMatchObject({
      reason: 'phone_suspended',
    });
  });

  it('signs up after reinstate-user', async () => {
    await SAFETY_COMMANDS['reinstate-user'].run(context, ['--user', userId]);

    await expect(signUp()).resolves.toHaveProperty('customToken');
  });
});
