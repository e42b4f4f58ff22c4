import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDocs, serverTimestamp, setDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createRulesHarness } from '../support/createRulesHarness';

const { clients, student, recruiter } = await createRulesHarness();
type ClientName = keyof typeof clients;
const NON_OWNER_NAMES = ['guest', 'otherStudent', 'recruiter'] as const;

function getBookmarks(clientName: ClientName, ownerId = student.id) {
  return collection(clients[clientName], `studentProfiles/${ownerId}/bookmarks`);
}

function buildBookmark(overrides: object = {}) {
  return { kind: 'company', targetId: 'target', createdAt: serverTimestamp(), ...overrides };
}

describe('bookmarks', () => {
  it.each(['company', 'posting'])('lets a student bookmark a %s', async (kind) => {
    await assertSucceeds(setDoc(doc(getBookmarks('student'), `target_${kind}`), buildBookmark({ kind })));
  });

  it.each(NON_OWNER_NAMES)('denies writing to %s', async (name) => {
    await assertFails(setDoc(doc(getBookmarks(name), 'target_company'), buildBookmark()));
  });

  it('denies a recruiter bookmarks of their own', async () => {
    await assertFails(
      setDoc(doc(getBookmarks('recruiter', recruiter.id), 'target_company'), buildBookmark()),
    );
  });

  it.each([
    ['target_company', { note: 'Extra field' }],
    ['target_event', { kind: 'event' }],
    ['a_b_company', { targetId: 'a_b' }],
    ['other_company', {}],
    ['target_company', { createdAt: new Date(0) }],
  ])('denies the bookmark %s with %j', async (bookmarkId, overrides) => {
    await assertFails(setDoc(doc(getBookmarks('student'), bookmarkId), buildBookmark(overrides)));
  });

  it('lets a student list their bookmarks', async () => {
    await assertSucceeds(getDocs(getBookmarks('student')));
  });

  it.each(NON_OWNER_NAMES)('denies listing to %s', async (name) => {
    await assertFails(getDocs(getBookmarks(name)));
  });

  it('lets a student remove a bookmark', async () => {
    await assertSucceeds(deleteDoc(doc(getBookmarks('student'), 'target_company')));
  });

  it.each(NON_OWNER_NAMES)('denies removal to %s', async (name) => {
    await assertFails(deleteDoc(doc(getBookmarks(name), 'target_company')));
  });
});
