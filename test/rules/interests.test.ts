import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createRulesHarness } from '../support/createRulesHarness';
import { createInterest } from '../support/creators';

const harness = await createRulesHarness();
const { clients, company, student, context, seed } = harness;
const interest = await createInterest(context, { company, student });
const missingInterestId = `${company.id}_${student.id}_offer`;
await seed(`offerQuotas/${company.id}`, { monthlyLimit: 5 });

describe.each([
  { clientName: 'student', isStudent: true, isCompany: false },
  { clientName: 'recruiter', isStudent: false, isCompany: true },
  { clientName: 'admin', isStudent: false, isCompany: true },
  { clientName: 'otherStudent', isStudent: false, isCompany: false },
  { clientName: 'otherRecruiter', isStudent: false, isCompany: false },
  { clientName: 'guest', isStudent: false, isCompany: false },
] as const)('$clientName', ({ clientName, isStudent, isCompany }) => {
  const client = clients[clientName];
  const interests = collection(client, 'interests');
  const isParty = isStudent || isCompany;
  const describeAccess = (isAllowed: boolean) => (isAllowed ? 'can' : 'cannot');
  const assertAccess = (isAllowed: boolean, request: Promise<unknown>) =>
    isAllowed ? assertSucceeds(request) : assertFails(request);

  it(`${describeAccess(isParty)} get the pair's interest`, async () => {
    await assertAccess(isParty, getDoc(doc(interests, interest.id)));
  });

  it(`${describeAccess(isParty)} get the pair's missing interest`, async () => {
    await assertAccess(isParty, getDoc(doc(interests, missingInterestId)));
  });

  it(`${describeAccess(isStudent)} list the student's interests`, async () => {
    await assertAccess(isStudent, getDocs(query(interests, where('studentId', '==', student.id))));
  });

  it(`${describeAccess(isCompany)} list the company's interests`, async () => {
    await assertAccess(isCompany, getDocs(query(interests, where('companyId', '==', company.id))));
  });

  it('cannot list all interests', async () => {
    await assertFails(getDocs(interests));
  });

  it('cannot create an interest', async () => {
    await assertFails(setDoc(doc(interests, missingInterestId), { ...interest, direction: 'offer' }));
  });

  it('cannot accept an interest', async () => {
    await assertFails(updateDoc(doc(interests, interest.id), { status: 'accepted' }));
  });

  it('cannot delete an interest', async () => {
    await assertFails(deleteDoc(doc(interests, interest.id)));
  });

  it(`${describeAccess(isCompany)} get the company's offer quota`, async () => {
    await assertAccess(isCompany, getDoc(doc(client, 'offerQuotas', company.id)));
  });

  it('cannot raise the offer limit', async () => {
    await assertFails(updateDoc(doc(client, 'offerQuotas', company.id), { monthlyLimit: 1_000 }));
  });

  it('cannot reset the offer quota by deleting it', async () => {
    await assertFails(deleteDoc(doc(client, 'offerQuotas', company.id)));
  });
});

describe('a removed recruiter whose token is still valid', () => {
  it("cannot get the company's interest", async () => {
    const { clients, company, student, recruiter } = await createRulesHarness();
    const { id } = await createInterest(context, { company, student });

    await seed(`users/${recruiter.id}`, { companyId: null });

    await assertFails(getDoc(doc(clients.recruiter, 'interests', id)));
  });
});
