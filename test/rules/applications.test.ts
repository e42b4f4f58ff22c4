import { type Application, APPLICATION_STATUSES, canWithdrawApplication } from '@engawa/core';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createApplication } from '../support/applications';
import { createRulesHarness } from '../support/createRulesHarness';
import { createPosting, createRecruiter } from '../support/creators';

const { clients, company, student, context, createClient, seed } = await createRulesHarness();
type ClientName = keyof typeof clients;

const OUTSIDERS: ClientName[] = ['guest', 'otherStudent', 'otherRecruiter'];

async function createOwnApplication(overrides: Partial<Application> = {}) {
  const posting = await createPosting(context, { companyId: company.id });
  const { id } = await createApplication(context, { posting, student }, overrides);
  return `applications/${id}`;
}

function updateAs(clientName: ClientName, path: string, fields: object) {
  return updateDoc(doc(clients[clientName], path), { updatedAt: serverTimestamp(), ...fields });
}

function listAs(clientName: ClientName, field: string, value: string) {
  return getDocs(query(collection(clients[clientName], 'applications'), where(field, '==', value)));
}

describe('reading an application', () => {
  it.each<ClientName>(['student', 'recruiter'])('is allowed to %s', async (clientName) => {
    await assertSucceeds(getDoc(doc(clients[clientName], await createOwnApplication())));
  });

  it.each(OUTSIDERS)('is denied to %s', async (clientName) => {
    await assertFails(getDoc(doc(clients[clientName], await createOwnApplication())));
  });

  it('is denied to a removed recruiter whose token is still valid', async () => {
    const removedRecruiter = await createRecruiter(context, { companyId: company.id }, { companyId: null });
    const client = createClient(removedRecruiter.id, { role: 'recruiter' });
    await assertFails(getDoc(doc(client, await createOwnApplication())));
  });

  it('is allowed to the student in its ID when it is missing', async () => {
    await assertSucceeds(getDoc(doc(clients.student, `applications/missing_${student.id}`)));
  });

  it.each(OUTSIDERS)('is denied to %s when it is missing', async (clientName) => {
    await assertFails(getDoc(doc(clients[clientName], `applications/missing_${student.id}`)));
  });
});

describe('listing applications', () => {
  it('is allowed to a student by their studentId', async () => {
    await assertSucceeds(listAs('student', 'studentId', student.id));
  });

  it('is allowed to a recruiter by their companyId', async () => {
    await assertSucceeds(listAs('recruiter', 'companyId', company.id));
  });

  it.each<ClientName>([...OUTSIDERS, 'recruiter'])('by studentId is denied to %s', async (clientName) => {
    await assertFails(listAs(clientName, 'studentId', student.id));
  });

  it.each<ClientName>([...OUTSIDERS, 'student'])('by companyId is denied to %s', async (clientName) => {
    await assertFails(listAs(clientName, 'companyId', company.id));
  });
});

describe('withdrawing', () => {
  it.each(APPLICATION_STATUSES)('from status %s agrees with canWithdrawApplication', async (status) => {
    const assertOutcome = canWithdrawApplication({ status }) ? assertSucceeds : assertFails;
    await assertOutcome(updateAs('student', await createOwnApplication({ status }), { status: 'withdrawn' }));
  });

  it.each<ClientName>([...OUTSIDERS, 'recruiter'])('is denied to %s', async (clientName) => {
    await assertFails(updateAs(clientName, await createOwnApplication(), { status: 'withdrawn' }));
  });

  it.each([
    ['a change to the résumé', { 'resume.selfPr': 'Rewritten' }],
    ['an updatedAt of the client', { updatedAt: new Date(0) }],
  ])('is denied with %s', async (_description, fields) => {
    await assertFails(updateAs('student', await createOwnApplication(), { status: 'withdrawn', ...fields }));
  });
});

describe('answering a job offer', () => {
  it.each(['accepted', 'declined'])('is allowed with %s', async (offerResponse) => {
    await assertSucceeds(
      updateAs('student', await createOwnApplication({ status: 'offer' }), { offerResponse }),
    );
  });

  it.each<[string, Partial<Application>, object]>([
    ['before the offer', { status: 'interview' }, { offerResponse: 'accepted' }],
    ['a second time', { status: 'offer', offerResponse: 'declined' }, { offerResponse: 'accepted' }],
    ['with an unknown response', { status: 'offer' }, { offerResponse: 'maybe' }],
    ['with another change', { status: 'offer' }, { offerResponse: 'accepted', postingTitle: 'Director' }],
  ])('is denied %s', async (_description, application, fields) => {
    await assertFails(updateAs('student', await createOwnApplication(application), fields));
  });

  it.each<ClientName>([...OUTSIDERS, 'recruiter'])('is denied to %s', async (clientName) => {
    const path = await createOwnApplication({ status: 'offer' });
    await assertFails(updateAs(clientName, path, { offerResponse: 'accepted' }));
  });
});

describe.each<ClientName>(['student', 'recruiter', 'admin', 'otherRecruiter'])('%s', (clientName) => {
  it('cannot write a status of the company', async () => {
    await assertFails(updateAs(clientName, await createOwnApplication(), { status: 'interview' }));
  });

  it('cannot delete an application', async () => {
    await assertFails(deleteDoc(doc(clients[clientName], await createOwnApplication())));
  });
});

describe('applicationCounts', async () => {
  const path = `applicationCounts/${company.id}`;
  await seed(path, { countsByPostingId: {} });

  it("is readable by the company's recruiter", async () => {
    await assertSucceeds(getDoc(doc(clients.recruiter, path)));
  });

  it.each<ClientName>([...OUTSIDERS, 'student'])('is not readable by %s', async (clientName) => {
    await assertFails(getDoc(doc(clients[clientName], path)));
  });

  it('is not writable by an admin', async () => {
    await assertFails(setDoc(doc(clients.admin, path), { countsByPostingId: {} }));
  });
});
