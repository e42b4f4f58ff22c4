import { verifyCode } from '@engawa/functions/src/auth/verifyCode';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { countBy, range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { advanceClock, readTokenUserId, receiveCode } from '../../support/auth';
import { generateId } from '../../support/builders';
import { buildWrongCode } from '../../support/buildWrongCode';
import { buildCaller, createTestContext, type TestContext } from '../../support/createTestContext';
import { createStudent } from '../../support/creators';

const PHONE = '+819012345678';
let context: TestContext;

beforeEach(() => {
  context = createTestContext();
  context.setNow('2027-01-11T00:00:00Z');
});

async function submitCode(code: string, proof = {}) {
  const request = { phone: PHONE, code, requestId: generateId('request'), ...proof };
  const { customToken } = await verifyCode(context, buildCaller(null), request);
  return readTokenUserId(customToken);
}

function submitWrongCodes(code: string, attemptCount: number) {
  return Promise.all(
    range(attemptCount).map(() => submitCode(buildWrongCode(code)).catch((error) => error.reason)),
  );
}

async function readUser(userId: string) {
  return (await context.firestore.doc(`users/${userId}`).get()).data();
}

describe('verifyCode', () => {
  it('creates a user without a role for a new number', async () => {
    const userId = await submitCode(await receiveCode(context, PHONE));

    expect(await readUser(userId)).toMatchObject({ phone: PHONE, role: null, isAdmin: false });
  });

  it('signs in to the account that has the number', async () => {
    const student = await createStudent(context, {}, { phone: PHONE });

    expect(await submitCode(await receiveCode(context, PHONE))).toBe(student.id);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const code = await receiveCode(context, PHONE);

    const results = await Promise.allSettled([submitCode(code), submitCode(code)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('accepts a used code again only with its requestId, until it expires', async () => {
    const code = await receiveCode(context, PHONE);
    const userId = await submitCode(code, { requestId: 'first' });

    expect(await submitCode(code, { requestId: 'first' })).toBe(userId);
    await expect(submitCode(code, { requestId: 'second' })).rejects.toMatchObject({ reason: 'code_expired' });
    advanceClock(context, 5 * millisecondsInMinute);
    await expect(submitCode(code, { requestId: 'first' })).rejects.toMatchObject({ reason: 'code_expired' });
  });

  it('rejects a code after 5 minutes', async () => {
    const code = await receiveCode(context, PHONE);
    advanceClock(context, 5 * millisecondsInMinute);

    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'code_expired' });
  });

  it('reports the remaining attempts after a wrong code', async () => {
    const code = await receiveCode(context, PHONE);

    await expect(submitCode(buildWrongCode(code))).rejects.toMatchObject({
      reason: 'code_mismatch',
      details: { count: 4 },
    });
  });

  it('checks 5 of 30 concurrent wrong codes', async () => {
    const reasons = await submitWrongCodes(await receiveCode(context, PHONE), 30);

    // The fifth wrong code is answered with the lock that it causes.
    expect(countBy(reasons, String)).toEqual({ code_mismatch: 4, code_locked: 26 });
  });

  it('keeps counting attempts when a valid code is replaced', async () => {
    await submitWrongCodes(await receiveCode(context, PHONE), 4);
    advanceClock(context, millisecondsInMinute);

    expect(await submitWrongCodes(await receiveCode(context, PHONE), 1)).toEqual(['code_locked']);
  });
});

describe('a locked number', () => {
  let code: string;

  beforeEach(async () => {
    code = await receiveCode(context, PHONE);
    await submitWrongCodes(code, 5);
  });

  it('refuses the right code', async () => {
    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'code_locked', details: { minutes: 10 } });
  });

  it('gets no new code', async () => {
    advanceClock(context, 9 * millisecondsInMinute);

    await expect(receiveCode(context, PHONE)).rejects.toMatchObject({ reason: 'code_locked' });
  });

  it('signs in with a new code after 10 minutes', async () => {
    advanceClock(context, 10 * millisecondsInMinute);

    await expect(submitCode(await receiveCode(context, PHONE))).resolves.toBeTruthy();
  });
});

describe('an account unused for 90 days', () => {
  let studentId: string;
  let code: string;

  beforeEach(async () => {
    studentId = (
      await createStudent(context, { fullName: '青木　空', kana: 'あおき そら' }, { phone: PHONE })
    ).id;
    advanceClock(context, 91 * millisecondsInDay);
    code = await receiveCode(context, PHONE);
  });

  it('asks for the name on the account', async () => {
    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'name_required' });
  });

  it('is not revealed by a wrong code', async () => {
    expect(await submitWrongCodes(code, 1)).toEqual(['code_mismatch']);
  });

  it.each(['青木空', '青木 空', 'ｱｵｷ ｿﾗ'])('signs in with the name %s', async (accountName) => {
    expect(await submitCode(code, { accountName })).toBe(studentId);
  });

  it('locks the number after 5 wrong names', async () => {
    await Promise.allSettled(range(4).map(() => submitCode(code, { accountName: '森田 海' })));

    await expect(submitCode(code, { accountName: '森田 海' })).rejects.toMatchObject({
      reason: 'code_locked',
    });
  });

  it('refuses a retry that omits startsNewAccount', async () => {
    await submitCode(code, { requestId: 'first', startsNewAccount: true });

    await expect(submitCode(code, { requestId: 'first' })).rejects.toMatchObject({ reason: 'code_expired' });
  });

  it('gives its number to a new account on request', async () => {
    const userId = await submitCode(code, { startsNewAccount: true });

    expect(await readUser(userId)).toMatchObject({ phone: PHONE, role: null });
    expect(await readUser(studentId)).toMatchObject({ phone: null, deletedAt: null });
  });
});

it('never takes the number of an account that is in use', async () => {
  const student = await createStudent(context, {}, { phone: PHONE });

  expect(await submitCode(await receiveCode(context, PHONE), { startsNewAccount: true })).toBe(student.id);
});
