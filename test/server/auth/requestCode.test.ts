import { MAX_CODES_PER_ADDRESS_PER_HOUR, MAX_INTERNATIONAL_CODES_PER_DAY } from '@engawa/core';
import { requestCode } from '@engawa/functions/src/auth/requestCode';
import { millisecondsInMinute } from 'date-fns/constants';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { advanceClock, receiveCode } from '../../support/auth';
import { buildCaller, createTestContext, type TestContext } from '../../support/createTestContext';
import { createStudent } from '../../support/creators';

const PHONE = '+819012345678';
let context: TestContext;

beforeEach(() => {
  context = createTestContext();
  context.setNow('2027-01-11T00:00:00Z');
});

function sendCode(phone = PHONE, ipAddress?: string) {
  return requestCode(context, buildCaller(null, ipAddress), { phone, language: 'en' });
}

async function setRateLimitCount(name: string, count: number) {
  const { docs } = await context.firestore.collection('rateLimits').get();
  await docs.find(({ id }) => id.startsWith(name))!.ref.update({ count });
}

describe('requestCode', () => {
  it('sends the SMS in the requested language', async () => {
    await requestCode(context, buildCaller(null), { phone: PHONE, language: 'ja' });

    expect(context.sentSms).toEqual([{ phone: PHONE, text: expect.stringMatching(/認証コード: \d{6}/) }]);
  });

  it('stores neither the code nor the phone number', async () => {
    const code = await receiveCode(context, PHONE);

    const { docs } = await context.firestore.collection('verificationCodes').get();
    expect(docs).toHaveLength(1);
    expect(JSON.stringify([docs[0]!.id, docs[0]!.data()])).not.toMatch(
      new RegExp(`\\b${code}\\b|9012345678`),
    );
  });

  it('replies alike for a number with an account and one without', async () => {
    const student = await createStudent(context);

    expect(await sendCode(student.phone)).toEqual(await sendCode(PHONE));
  });

  it('refuses a second code within 60 seconds', async () => {
    await sendCode();
    advanceClock(context, 18_000);

    await expect(sendCode()).rejects.toMatchObject({
      reason: 'code_resend_too_soon',
      details: { seconds: 42 },
    });
  });

  it('sends one SMS for concurrent requests', async () => {
    await Promise.allSettled([sendCode(), sendCode(), sendCode()]);

    expect(context.sentSms).toHaveLength(1);
  });

  it('refuses the sixth code for a number within an hour', async () => {
    for (let index = 0; index < 5; index++) {
      await sendCode();
      advanceClock(context, 2 * millisecondsInMinute);
    }

    await expect(sendCode()).rejects.toMatchObject({ reason: 'rate_limited', details: { minutes: 50 } });
  });

  it('limits only the client address that used up its codes', async () => {
    await sendCode('+819011110001', '192.0.2.1');
    await setRateLimitCount('codesByAddress', MAX_CODES_PER_ADDRESS_PER_HOUR);

    await expect(sendCode(PHONE, '192.0.2.1')).rejects.toMatchObject({ reason: 'rate_limited' });
    await expect(sendCode(PHONE, '192.0.2.2')).resolves.toEqual({});
  });

  it('applies the daily cap only to numbers outside Japan', async () => {
    await sendCode('+821020000000');
    await setRateLimitCount('internationalCodes', MAX_INTERNATIONAL_CODES_PER_DAY);

    await expect(sendCode('+821020000001')).rejects.toMatchObject({ reason: 'rate_limited' });
    await expect(sendCode(PHONE)).resolves.toEqual({});
  });

  it('allows an immediate retry after the SMS gateway fails', async () => {
    vi.spyOn(context.smsSender, 'send').mockRejectedValueOnce(new Error('gateway returned 500'));
    await expect(sendCode()).rejects.toMatchObject({ reason: 'sms_failed' });

    await sendCode();

    expect(context.sentSms).toHaveLength(1);
  });
});
