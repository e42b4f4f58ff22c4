import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { arrayUnion, deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createRulesHarness } from '../support/createRulesHarness';

const { clients, student, recruiter } = await createRulesHarness();

describe.each([
  ['student', student.id],
  ['recruiter', recruiter.id],
] as const)("a %s's own settings", (clientName, userId) => {
  const settings = doc(clients[clientName], 'userSettings', userId);

  it('can be read', async () => {
    await assertSucceeds(getDoc(settings));
  });

  it.each([{ language: 'en' }, { mutedKinds: ['offer'] }, { language: 'ja', mutedKinds: [] }])(
    'can be set to %j',
    async (fields) => {
      await assertSucceeds(setDoc(settings, fields));
    },
  );

  it('can be merged with another muted kind', async () => {
    await assertSucceeds(setDoc(settings, { mutedKinds: arrayUnion('message') }, { merge: true }));
  });

  it.each([
    ['an unknown language', { language: 'fr' }],
    ['mutedKinds that is not a list', { mutedKinds: 'offer' }],
    ['21 muted kinds', { mutedKinds: Array(21).fill('offer') }],
    ['an unknown field', { isAdmin: true }],
  ])('cannot hold %s', async (_description, fields) => {
    await assertFails(setDoc(settings, fields));
  });

  it('cannot be deleted', async () => {
    await assertFails(deleteDoc(settings));
  });
});

describe.each(['guest', 'otherStudent', 'recruiter', 'otherRecruiter'] as const)('%s', (clientName) => {
  const settings = doc(clients[clientName], 'userSettings', student.id);

  it("cannot read a student's settings", async () => {
    await assertFails(getDoc(settings));
  });

  it("cannot write a student's settings", async () => {
    await assertFails(setDoc(settings, { language: 'en' }));
  });
});
