import { assertFails } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createRulesHarness } from '../support/createRulesHarness';

const { clients, student, seed } = await createRulesHarness();
await seed(`studentSearchIndex/${student.id}`, { fullName: student.fullName });

describe.each(Object.entries(clients))('%s', (_clientName, client) => {
  it('cannot get an entry of the student index', async () => {
    await assertFails(getDoc(doc(client, 'studentSearchIndex', student.id)));
  });

  it('cannot list the student index', async () => {
    await assertFails(getDocs(collection(client, 'studentSearchIndex')));
  });

  it('cannot write the student index', async () => {
    await assertFails(setDoc(doc(client, 'studentSearchIndex', student.id), { fullName: 'Changed' }));
  });
});
