import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, updateDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createRulesHarness } from '../support/createRulesHarness';

const { clients, company, seed } = await createRulesHarness();
const quotaPath = `offerQuotas/${company.id}`;
await seed(quotaPath, { monthlyLimit: 5 });

describe("a company's offer quota", () => {
  it('is readable by its recruiter', async () => {
    await assertSucceeds(getDoc(doc(clients.recruiter, quotaPath)));
  });

  it.each(['guest', 'student', 'otherRecruiter'] as const)('is not readable by %s', async (clientName) => {
    await assertFails(getDoc(doc(clients[clientName], quotaPath)));
  });

  it('cannot be raised by its admin', async () => {
    await assertFails(updateDoc(doc(clients.admin, quotaPath), { monthlyLimit: 1_000 }));
  });

  it('cannot be deleted by its admin, which would reset it', async () => {
    await assertFails(deleteDoc(doc(clients.admin, quotaPath)));
  });
});
