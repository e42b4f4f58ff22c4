import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit/object';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { describe, it } from 'vitest';
import { generateId } from '../support/builders';
import { createRulesHarness } from '../support/createRulesHarness';
import { buildEntrySheet, createEntrySheet } from '../support/entrySheets';

const { clients, student, context } = await createRulesHarness();
const COLLECTION_PATH = `studentProfiles/${student.id}/entrySheets`;
const QUESTION = { q: 'Why?', a: '', characterLimit: null };

function buildFields(overrides: object = {}) {
  return { ...omit(buildEntrySheet(), ['id']), updatedAt: serverTimestamp(), ...overrides };
}

function writeAsOwner(fields: object, entrySheetId = generateId('sheet')) {
  return setDoc(doc(clients.student, COLLECTION_PATH, entrySheetId), fields);
}

describe.each([
  ['student', 'allowed', assertSucceeds],
  ['guest', 'denied', assertFails],
  ['otherStudent', 'denied', assertFails],
  ['recruiter', 'denied', assertFails],
  ['admin', 'denied', assertFails],
] as const)(
  '%s is %s',
  (clientName, _outcome, assertOutcome: (request: Promise<unknown>) => Promise<unknown>) => {
    const client = clients[clientName];

    async function createReference() {
      return doc(client, COLLECTION_PATH, (await createEntrySheet(context, student.id)).id);
    }

    it('to list the sheets', async () => {
      await assertOutcome(getDocs(collection(client, COLLECTION_PATH)));
    });

    it('to read a sheet', async () => {
      await assertOutcome(getDoc(await createReference()));
    });

    it('to create a sheet', async () => {
      await assertOutcome(setDoc(doc(client, COLLECTION_PATH, generateId('sheet')), buildFields()));
    });

    it('to update a sheet', async () => {
      await assertOutcome(updateDoc(await createReference(), { title: 'New', updatedAt: serverTimestamp() }));
    });

    it('to delete a sheet', async () => {
      await assertOutcome(deleteDoc(await createReference()));
    });
  },
);

describe('the fields of an entry sheet', () => {
  it.each([
    ['a postingId', { postingId: 'posting-1' }],
    ['20 questions', { questions: Array(20).fill(QUESTION) }],
    ['a title of 100 emoji sequences', { title: '👨‍👩‍👧‍👦'.repeat(100) }],
  ])('may have %s', async (_description, overrides) => {
    await assertSucceeds(writeAsOwner(buildFields(overrides)));
  });

  it.each([
    ['an unknown field', { isFeatured: true }],
    ['a title that is not text', { title: 1 }],
    ['an oversized title', { title: 'a'.repeat(1_601) }],
    ['an oversized companyName', { companyName: 'a'.repeat(1_601) }],
    ['21 questions', { questions: Array(21).fill(QUESTION) }],
    ['questions that are not a list', { questions: 'Why?' }],
    ['a malformed postingId', { postingId: 'a/b' }],
    ['a fractional revision', { revision: 1.5 }],
    ['an updatedAt from the device', { updatedAt: new Date(0) }],
  ])('may not have %s', async (_description, overrides) => {
    await assertFails(writeAsOwner(buildFields(overrides)));
  });

  it('may not lack a field', async () => {
    await assertFails(writeAsOwner(omit(buildFields(), ['postingId'])));
  });

  it('may not be stored under an ID with an underscore', async () => {
    await assertFails(writeAsOwner(buildFields(), 'sheet_1'));
  });
});
