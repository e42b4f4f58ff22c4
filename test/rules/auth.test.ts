import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, updateDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createRulesHarness } from '../support/createRulesHarness';

const { clients, student, recruiter, company } = await createRulesHarness();
const userPath = `users/${student.id}`;

describe('users', () => {
  it('lets a user read their own document', async () => {
    await assertSucceeds(getDoc(doc(clients.student, userPath)));
  });

  it.each(['guest', 'otherStudent', 'recruiter', 'admin', 'otherRecruiter'] as const)(
    'hides it from %s',
    async (clientName) => {
      await assertFails(getDoc(doc(clients[clientName], userPath)));
    },
  );

  it('cannot be listed', async () => {
    await assertFails(getDocs(collection(clients.admin, 'users')));
  });

  it.each([{ role: 'recruiter' }, { companyId: company.id }, { isAdmin: true }, { phone: '+819000000000' }])(
    'does not let a user write %j',
    async (fields) => {
      await assertFails(updateDoc(doc(clients.student, userPath), fields));
    },
  );

  it('does not let an admin promote a colleague directly', async () => {
    await assertFails(updateDoc(doc(clients.admin, 'users', recruiter.id), { isAdmin: true }));
  });

  it('does not let a user delete their document', async () => {
    await assertFails(deleteDoc(doc(clients.student, userPath)));
  });
});

describe('a token that is still valid', () => {
  it.each([{ isSuspended: true }, { deletedAt: new Date() }, { companyId: null }])(
    'loses access once the user has %j',
    async (fields) => {
      const harness = await createRulesHarness();
      const quotaReference = doc(harness.clients.recruiter, 'offerQuotas', harness.company.id);
      await assertSucceeds(getDoc(quotaReference));

      await harness.context.firestore.doc(`users/${harness.recruiter.id}`).update(fields);

      await assertFails(getDoc(quotaReference));
    },
  );
});
