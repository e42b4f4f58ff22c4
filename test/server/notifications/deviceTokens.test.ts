import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { listDeviceTokens } from '../../../functions/src/notifications/listDeviceTokens';
import { registerDevice } from '../../../functions/src/notifications/registerDevice';
import { unregisterDevice } from '../../../functions/src/notifications/unregisterDevice';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createParties } from '../../support/interests';

async function setUp() {
  const context = createTestContext();
  const registerToken = (userId: string | null, token: string) =>
    registerDevice(context, buildCaller(userId), { token, platform: 'android' });
  const listTokens = async (userId: string) =>
    (await listDeviceTokens(context.firestore, userId)).map(({ token }) => token);
  return { context, ...(await createParties(context)), registerToken, listTokens };
}

describe('registerDevice', () => {
  it('gives a token to the last user who registers it', async () => {
    const { student, recruiter, registerToken, listTokens } = await setUp();
    await registerToken(student.id, 'shared:token');

    await registerToken(recruiter.id, 'shared:token');

    expect([await listTokens(student.id), await listTokens(recruiter.id)]).toEqual([[], ['shared:token']]);
  });

  it("drops the oldest of a user's 11 tokens", async () => {
    const { context, student, registerToken, listTokens } = await setUp();
    const tokens = range(10, 21).map((index) => `token-${index}`);

    for (const [index, token] of tokens.entries()) {
      context.setNow(index);
      await registerToken(student.id, token);
    }

    expect(await listTokens(student.id)).toEqual(tokens.slice(1));
  });

  it('refuses a guest', async () => {
    const { registerToken } = await setUp();

    await expect(registerToken(null, 'token')).rejects.toMatchObject({ reason: 'unauthenticated' });
  });
});

describe('unregisterDevice', () => {
  it('drops only the given token, after the login has ended', async () => {
    const { context, student, registerToken, listTokens } = await setUp();
    await Promise.all([registerToken(student.id, 'phone'), registerToken(student.id, 'tablet')]);

    await unregisterDevice(context, buildCaller(null), { token: 'phone' });

    expect(await listTokens(student.id)).toEqual(['tablet']);
  });
});
