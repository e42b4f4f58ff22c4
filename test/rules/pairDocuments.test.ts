import { buildInterestId, buildReservationId, buildThreadId } from '@engawa/core';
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
import { createMeeting } from '../support/chat';
import { createRulesHarness } from '../support/createRulesHarness';
import { createInterest, createRecruiter, createThread } from '../support/creators';
import { createEvent, createReservation } from '../support/events';

const { clients, context, company, otherCompany, student, recruiter, createClient } =
  await createRulesHarness();
type ClientName = keyof typeof clients;

const PAIR_IDS = { companyId: company.id, studentId: student.id };

const thread = await createThread(context, { company, student });
const interest = await createInterest(context, { company, student });
const meeting = await createMeeting(context, { thread, recruiter }, { proposedTimes: [Date.now()] });
const event = await createEvent(context, { companyId: company.id });
await createReservation(context, event, student);
const removedRecruiter = await createRecruiter(context, { companyId: company.id }, { companyId: null });

describe.each([
  { collectionName: 'threads', id: thread.id, readerNames: ['student', 'recruiter'] },
  { collectionName: 'interests', id: interest.id, readerNames: ['student', 'recruiter'] },
  { collectionName: 'meetings', id: meeting.id, readerNames: ['student', 'recruiter'] },
  {
    collectionName: 'eventReservations',
    id: buildReservationId(event.id, student.id),
    readerNames: ['student'],
  },
] as const)('$collectionName', ({ collectionName, id, readerNames }) => {
  const path = `${collectionName}/${id}`;

  function listByField(clientName: ClientName, field: keyof typeof PAIR_IDS) {
    return getDocs(
      query(collection(clients[clientName], collectionName), where(field, '==', PAIR_IDS[field])),
    );
  }

  it.each<ClientName>(readerNames)("allows %s to get their pair's document", async (clientName) => {
    await assertSucceeds(getDoc(doc(clients[clientName], path)));
  });

  it.each<ClientName>(['guest', 'otherStudent', 'otherRecruiter'])(
    'denies a get to %s',
    async (clientName) => {
      await assertFails(getDoc(doc(clients[clientName], path)));
    },
  );

  it('denies a get to a removed recruiter whose token is still valid', async () => {
    await assertFails(getDoc(doc(createClient(removedRecruiter.id, { role: 'recruiter' }), path)));
  });

  it.each([
    ['student', 'studentId'],
    ['recruiter', 'companyId'],
  ] as const)('allows %s to list by their own %s', async (clientName, field) => {
    await assertSucceeds(listByField(clientName, field));
  });

  it.each([
    ['guest', 'studentId'],
    ['otherStudent', 'studentId'],
    ['recruiter', 'studentId'],
    ['student', 'companyId'],
    ['otherRecruiter', 'companyId'],
  ] as const)("denies %s a list by another party's %s", async (clientName, field) => {
    await assertFails(listByField(clientName, field));
  });

  describe.each<ClientName>(['student', 'admin'])('as %s', (clientName) => {
    const client = clients[clientName];

    it('denies a list without a filter', async () => {
      await assertFails(getDocs(collection(client, collectionName)));
    });

    it('denies a create', async () => {
      await assertFails(setDoc(doc(client, `${path}_copy`), PAIR_IDS));
    });

    it('denies an update', async () => {
      await assertFails(updateDoc(doc(client, path), { studentName: 'Changed' }));
    });

    it('denies a delete', async () => {
      await assertFails(deleteDoc(doc(client, path)));
    });
  });
});

describe.each([
  ['threads', buildThreadId(otherCompany.id, student.id)],
  ['interests', buildInterestId(otherCompany.id, student.id, 'offer')],
  ['eventReservations', buildReservationId('missing', student.id)],
])('a missing document in %s', (collectionName, id) => {
  it('is readable by the student in its ID', async () => {
    await assertSucceeds(getDoc(doc(clients.student, collectionName, id)));
  });

  it.each<ClientName>(['otherStudent', 'recruiter'])('is not readable by %s', async (clientName) => {
    await assertFails(getDoc(doc(clients[clientName], collectionName, id)));
  });
});
