import type { PostingStatus } from '@engawa/core';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  type QueryConstraint,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, it } from 'vitest';
import { buildPosting, generateId } from '../support/builders';
import { createRulesHarness } from '../support/createRulesHarness';
import { createPosting } from '../support/creators';

const { clients, company, otherCompany, context } = await createRulesHarness();
type ClientName = keyof typeof clients;
const NON_STAFF_NAMES = ['guest', 'student', 'otherRecruiter'] as const;
const { terms } = buildPosting();

async function createReference(clientName: ClientName, status: PostingStatus) {
  const { id } = await createPosting(context, { companyId: company.id, status });
  return doc(clients[clientName], 'postings', id);
}

function listPostings(clientName: ClientName, ...filters: QueryConstraint[]) {
  const postings = collection(clients[clientName], 'postings');
  return getDocs(query(postings, where('companyId', '==', company.id), ...filters));
}

function writeNewPosting(clientName: ClientName, overrides: object = {}, postingId = generateId('posting')) {
  const { id, ...fields } = buildPosting({ companyId: company.id });
  const timestamps = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  return setDoc(doc(clients[clientName], 'postings', postingId), { ...fields, ...timestamps, ...overrides });
}

async function updateStoredPosting(clientName: ClientName, status: PostingStatus, fields: object) {
  return updateDoc(await createReference(clientName, status), { updatedAt: serverTimestamp(), ...fields });
}

describe('reading postings', () => {
  it.each(['open', 'closed'] as const)('lets a guest read a posting that is %s', async (status) => {
    await assertSucceeds(getDoc(await createReference('guest', status)));
  });

  it('lets a guest learn that a posting is missing', async () => {
    await assertSucceeds(getDoc(doc(clients.guest, 'postings/missing')));
  });

  it('lets a recruiter read their own draft', async () => {
    await assertSucceeds(getDoc(await createReference('recruiter', 'draft')));
  });

  it.each(NON_STAFF_NAMES)('denies a draft to %s', async (name) => {
    await assertFails(getDoc(await createReference(name, 'draft')));
  });

  it('lets a guest list open postings', async () => {
    await assertSucceeds(listPostings('guest', where('status', '==', 'open')));
  });

  it('lets a recruiter list all their postings', async () => {
    await assertSucceeds(listPostings('recruiter'));
  });

  it.each(NON_STAFF_NAMES)('denies %s a list that could include drafts', async (name) => {
    await assertFails(listPostings(name));
  });
});

describe('creating a posting', () => {
  it.each(['draft', 'open'])('lets a recruiter create it with status %s', async (status) => {
    await assertSucceeds(writeNewPosting('recruiter', { status, deadline: '2030-01-14' }));
  });

  it.each(NON_STAFF_NAMES)('denies %s', async (name) => {
    await assertFails(writeNewPosting(name));
  });

  it('denies an ID with an underscore', async () => {
    await assertFails(writeNewPosting('recruiter', {}, 'posting_1'));
  });

  it.each<[string, unknown]>([
    ['isPromoted', true],
    ['status', 'featured'],
    ['title', ''],
    ['jobType', 'Sales!'],
    ['employmentType', 'contract'],
    ['prefecture', null],
    ['description', 'a'.repeat(160_001)],
    ['deadline', '2030/1/14'],
    ['exclusive', 'yes'],
    ['isRemote', 1],
    ['gradYears', Array(11).fill(2028)],
    ['internshipStartDate', 'soon'],
    ['internshipEndDate', 'later'],
    ['terms', { pay: '¥1,200 an hour' }],
    ['terms', { ...terms, pay: 'a'.repeat(52_801) }],
    ['questions', Array(21).fill({ q: 'Why?', characterLimit: null })],
    ['createdAt', new Date(0)],
    ['updatedAt', new Date(0)],
  ])('denies an invalid %s', async (fieldName, value) => {
    await assertFails(writeNewPosting('recruiter', { [fieldName]: value }));
  });
});

describe('changing a posting', () => {
  it.each([
    ['draft', 'draft'],
    ['draft', 'open'],
    ['open', 'closed'],
    ['closed', 'open'],
  ] as const)('lets a recruiter save a %s posting as %s', async (storedStatus, status) => {
    await assertSucceeds(updateStoredPosting('recruiter', storedStatus, { status, title: 'Edited' }));
  });

  it.each(['open', 'closed'] as const)('denies making a posting that is %s a draft again', async (status) => {
    await assertFails(updateStoredPosting('recruiter', status, { status: 'draft' }));
  });

  it.each(NON_STAFF_NAMES)('denies editing a draft to %s', async (name) => {
    await assertFails(updateStoredPosting(name, 'draft', { title: 'Edited' }));
  });

  it.each(['recruiter', 'otherRecruiter'] as const)('denies %s a move to another company', async (name) => {
    await assertFails(updateStoredPosting(name, 'draft', { companyId: otherCompany.id }));
  });

  it.each([{ createdAt: serverTimestamp() }, { title: '' }])('denies writing %j', async (fields) => {
    await assertFails(updateStoredPosting('recruiter', 'open', fields));
  });

  it.each(['admin', 'otherRecruiter'] as const)('denies deletion to %s', async (name) => {
    await assertFails(deleteDoc(await createReference(name, 'draft')));
  });
});
