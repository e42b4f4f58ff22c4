import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { backendContext } from '../../support/backendContext';
import { createCompany, createInterest, createStudent } from '../../support/creators';

it('sets replyTimeDays once a company has answered five Want to talk', async () => {
  const { firestore } = backendContext;
  const company = await createCompany(backendContext);

  for (const student of await Promise.all(range(5).map(() => createStudent(backendContext)))) {
    const { id } = await createInterest(backendContext, { company, student });
    await firestore.doc(`interests/${id}`).update({ status: 'declined', respondedAt: new Date() });
  }

  const readReplyTimeDays = async () =>
    (await firestore.doc(`companies/${company.id}`).get()).get('replyTimeDays');
  await expect.poll(readReplyTimeDays, { timeout: 50_000 }).toBe(1);
});
