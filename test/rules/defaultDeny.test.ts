import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createRulesHarness } from '../support/createRulesHarness';

const { clients, company, student, seed } = await createRulesHarness();

// Shows that the denials below come from the rules, and not from a broken client.
it.each(Object.entries(clients))('allows %s to get a public document', async (_clientName, client) => {
  await assertSucceeds(getDoc(doc(client, 'companies', company.id)));
});

describe.each([
  'abuseReports',
  'deletionJobs',
  'suspendedPhones',
  'notificationClaims',
  'deviceTokens',
  'rateLimits',
  'verificationCodes',
  'unknownCollection',
])('%s', async (collectionName) => {
  const fields = { userId: student.id, reporterId: student.id };
  await seed(`${collectionName}/${student.id}`, fields);

  describe.each(['guest', 'student', 'admin'] as const)('as %s', (clientName) => {
    const documents = collection(clients[clientName], collectionName);

    it('denies a get', async () => {
      await assertFails(getDoc(doc(documents, student.id)));
    });

    it('denies a list', async () => {
      await assertFails(getDocs(query(documents, where('userId', '==', student.id))));
    });

    it('denies a write', async () => {
      await assertFails(setDoc(doc(documents, student.id), fields));
    });
  });
});
