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
import { toStoredFields } from '../support/builders';
import { createMeeting } from '../support/chat';
import { createRulesHarness } from '../support/createRulesHarness';
import { createThread } from '../support/creators';

const { clients, context, company, student, otherStudent, recruiter } = await createRulesHarness();
const thread = await createThread(context, { company, student });
const meeting = await createMeeting(context, { thread, recruiter }, { proposedTimes: [Date.now()] });

describe.each([
  ['threads', thread],
  ['meetings', meeting],
] as const)('%s', (collectionName, entity) => {
  const path = `${collectionName}/${entity.id}`;

  function listByField(clientName: keyof typeof clients, field: 'studentId' | 'companyId') {
    return getDocs(query(collection(clients[clientName], collectionName), where(field, '==', entity[field])));
  }

  it.each(['student', 'recruiter', 'admin'] as const)('lets %s get one of their pair', async (clientName) => {
    await assertSucceeds(getDoc(doc(clients[clientName], path)));
  });

  it.each(['guest', 'otherStudent', 'otherRecruiter'] as const)('denies a get to %s', async (clientName) => {
    await assertFails(getDoc(doc(clients[clientName], path)));
  });

  it.each([
    ['student', 'studentId'],
    ['recruiter', 'companyId'],
  ] as const)('lets %s list by their own %s', async (clientName, field) => {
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

  describe.each(['student', 'admin'] as const)('as %s', (clientName) => {
    it('denies an update', async () => {
      await assertFails(updateDoc(doc(clients[clientName], path), { studentName: 'Changed' }));
    });

    it('denies a delete', async () => {
      await assertFails(deleteDoc(doc(clients[clientName], path)));
    });
  });

  it.each(['otherStudent', 'admin'] as const)('denies a create to %s', async (clientName) => {
    const fields = { ...toStoredFields(entity), studentId: otherStudent.id };
    await assertFails(
      setDoc(doc(clients[clientName], collectionName, `${company.id}_${otherStudent.id}`), fields),
    );
  });
});

describe('a missing thread', () => {
  const path = `threads/${company.id}_${otherStudent.id}`;

  it('is readable by a party to its ID', async () => {
    await assertSucceeds(getDoc(doc(clients.otherStudent, path)));
  });

  it('is not readable by anyone else', async () => {
    await assertFails(getDoc(doc(clients.student, path)));
  });
});
