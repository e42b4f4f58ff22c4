import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createRulesHarness } from '../support/createRulesHarness';

const { clients, company } = await createRulesHarness();

describe.each(Object.entries(clients))('%s', (_clientName, client) => {
  it('reads a document that the rules make public', async () => {
    await assertSucceeds(getDoc(doc(client, 'companies', company.id)));
  });

  it('cannot read a collection that the rules do not name', async () => {
    await assertFails(getDoc(doc(client, 'unknown/document')));
  });

  it('cannot write a collection that the rules do not name', async () => {
    await assertFails(setDoc(doc(client, 'unknown/document'), {}));
  });
});
