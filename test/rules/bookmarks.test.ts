import { BOOKMARK_KINDS, MAX_BOOKMARK_COUNT } from '@engawa/core';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { range } from 'es-toolkit';
import { arrayRemove, arrayUnion, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createRulesHarness } from '../support/createRulesHarness';

const { clients, student, recruiter } = await createRulesHarness();
type ClientName = keyof typeof clients;
const NON_OWNER_NAMES = ['guest', 'otherStudent', 'recruiter'] as const;

function getBookmarkList(clientName: ClientName, kind = 'company', ownerId = student.id) {
  return doc(clients[clientName], `studentProfiles/${ownerId}/bookmarks/${kind}`);
}

describe('bookmarks', () => {
  it.each(BOOKMARK_KINDS)('lets a student add and remove a %s', async (kind) => {
    const reference = getBookmarkList('student', kind);

    await assertSucceeds(setDoc(reference, { targetIds: arrayUnion('target') }, { merge: true }));
    await assertSucceeds(updateDoc(reference, { targetIds: arrayRemove('target') }));
  });

  it('denies a bookmark past MAX_BOOKMARK_COUNT', async () => {
    const targetIds = range(MAX_BOOKMARK_COUNT).map((index) => `target-${index}`);

    await assertSucceeds(setDoc(getBookmarkList('student'), { targetIds }));
    await assertFails(updateDoc(getBookmarkList('student'), { targetIds: arrayUnion('extra') }));
  });

  it.each(NON_OWNER_NAMES)('denies writing to %s', async (name) => {
    await assertFails(setDoc(getBookmarkList(name), { targetIds: ['target'] }));
  });

  it('denies a recruiter bookmarks of their own', async () => {
    await assertFails(
      setDoc(getBookmarkList('recruiter', 'company', recruiter.id), { targetIds: ['target'] }),
    );
  });

  it.each([
    ['company', { targetIds: ['target'], note: 'Extra field' }],
    ['event', { targetIds: ['target'] }],
    ['company', { targetIds: ['target', 'a_b'] }],
    ['company', { targetIds: ['a'.repeat(65)] }],
    ['company', { targetIds: 'target' }],
  ])('denies the list %s with %j', async (kind, fields) => {
    await assertFails(setDoc(getBookmarkList('student', kind), fields));
  });

  it('lets a student read their bookmarks', async () => {
    await assertSucceeds(getDoc(getBookmarkList('student')));
  });

  it.each(NON_OWNER_NAMES)('denies reading to %s', async (name) => {
    await assertFails(getDoc(getBookmarkList(name)));
  });
});
