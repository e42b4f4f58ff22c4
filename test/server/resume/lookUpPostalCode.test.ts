import { CALLABLE_CONTRACTS } from '@engawa/core';
import { describe, expect, it } from 'vitest';
import { lookUpPostalCode } from '../../../functions/src/resume/lookUpPostalCode';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createStudent } from '../../support/creators';

const context = createTestContext();
const student = await createStudent(context);

async function getAddresses(postalCode: string, userId: string | null = student.id) {
  const request = CALLABLE_CONTRACTS.lookUpPostalCode.request.parse({ postalCode });
  return (await lookUpPostalCode(context, buildCaller(userId), request)).addresses;
}

describe('lookUpPostalCode', () => {
  it.each(['〒１００－０００１', '1000001'])('finds the address of %s', async (postalCode) => {
    expect(await getAddresses(postalCode)).toEqual([{ prefecture: 'tokyo', address: '千代田区千代田' }]);
  });

  it('returns both prefectures that 4980000 spans', async () => {
    expect(await getAddresses('4980000')).toEqual([
      { prefecture: 'aichi', address: '弥富市' },
      { prefecture: 'mie', address: '桑名郡木曽岬町' },
    ]);
  });

  it("leaves out a remark in Japan Post's town name", async () => {
    expect(await getAddresses('4090142')).toEqual([{ prefecture: 'yamanashi', address: '北都留郡小菅村' }]);
  });

  it('returns no address for an unassigned code', async () => {
    expect(await getAddresses('9999999')).toEqual([]);
  });

  it('refuses a guest', async () => {
    await expect(getAddresses('1000001', null)).rejects.toMatchObject({ reason: 'unauthenticated' });
  });
});
