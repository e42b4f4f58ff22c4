import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { describe, it } from 'vitest';
import { buildResume } from '../support/builders';
import { createRulesHarness } from '../support/createRulesHarness';
import { createStudent, createUser } from '../support/creators';

const { clients, student, context, createClient } = await createRulesHarness();
const OTHER_CLIENT_NAMES = ['guest', 'otherStudent', 'recruiter', 'admin', 'otherRecruiter'] as const;

function updateProfile(client: Firestore, fields: object, studentId = student.id) {
  return updateDoc(doc(client, 'studentProfiles', studentId), { updatedAt: serverTimestamp(), ...fields });
}

function buildRevisions(count: number) {
  return Object.fromEntries(Array.from({ length: count }, (_value, index) => [`section${index}`, 1]));
}

describe('reading a profile', () => {
  it('allows its student', async () => {
    await assertSucceeds(getDoc(doc(clients.student, 'studentProfiles', student.id)));
  });

  it.each(OTHER_CLIENT_NAMES)('denies %s although the profile is visible', async (clientName) => {
    await assertFails(getDoc(doc(clients[clientName], 'studentProfiles', student.id)));
  });

  it.each(['student', 'recruiter'] as const)('denies %s a list', async (clientName) => {
    await assertFails(getDocs(collection(clients[clientName], 'studentProfiles')));
  });
});

describe('writing a profile', () => {
  it('allows its student an update', async () => {
    await assertSucceeds(updateProfile(clients.student, { selfPr: 'Text', 'revisions.selfPr': 1 }));
  });

  it.each(OTHER_CLIENT_NAMES)('denies %s an update', async (clientName) => {
    await assertFails(updateProfile(clients[clientName], { selfPr: 'Text' }));
  });

  it('denies an update by a token without the student role', async () => {
    await assertFails(updateProfile(createClient(student.id), { selfPr: 'Text' }));
  });

  it.each([{ isSuspended: true }, { deletedAt: Date.now() }])(
    'denies an update by a user with %j',
    async (user) => {
      const { id } = await createStudent(context, {}, user);

      await assertFails(updateProfile(createClient(id, { role: 'student' }), { selfPr: 'Text' }, id));
    },
  );

  it('denies a student the creation of their profile', async () => {
    const { id } = await createUser(context);
    const fields = { isSetupComplete: true, visible: true, qrToken: 'chosen', revisions: {} };
    const reference = doc(createClient(id, { role: 'student' }), 'studentProfiles', id);

    await assertFails(setDoc(reference, { ...buildResume(), ...fields, updatedAt: serverTimestamp() }));
  });

  it('denies its student a deletion', async () => {
    await assertFails(deleteDoc(doc(clients.student, 'studentProfiles', student.id)));
  });

  it.each([
    ['a new qrToken', { qrToken: 'chosen' }],
    ['the removal of qrToken', { qrToken: deleteField() }],
    ['the removal of fullName', { fullName: deleteField() }],
    ['an unknown field', { role: 'recruiter' }],
    ['an updatedAt from the device', { updatedAt: new Date(0) }],
  ])('denies its student %s', async (_description, fields) => {
    await assertFails(updateProfile(clients.student, fields));
  });
});

// The rules allow 16 UTF-16 code units for each character of a limit.
const textCases = Object.entries({
  fullName: 100,
  kana: 100,
  school: 100,
  faculty: 100,
  gender: 100,
  address: 200,
  selfPr: 2000,
  motivation: 2000,
  requests: 500,
}).map(([field, limit]) => ({
  field,
  validValues: ['', '👨‍👩‍👧‍👦'.repeat(limit)],
  invalidValues: [1, 'a'.repeat(limit * 16 + 1)],
}));

const listCases = Object.entries({
  education: 30,
  workHistory: 30,
  qualifications: 30,
  criteria: 10,
  media: 13,
}).map(([field, limit]) => ({
  field,
  validValues: [Array(limit).fill('row'), []],
  invalidValues: ['row', Array(limit + 1).fill('row')],
}));

const flagCases = ['hasNoWorkHistory', 'hasNoQualifications', 'isSetupComplete', 'visible'].map((field) => ({
  field,
  validValues: [false, true],
  invalidValues: ['true', null],
}));

const otherCases = [
  { field: 'birthDate', validValues: [null, '2005-04-01'], invalidValues: ['2005/4/1', new Date()] },
  { field: 'gradYear', validValues: [null, 2028], invalidValues: ['2028', 2028.5] },
  { field: 'prefecture', validValues: [null, 'osaka'], invalidValues: ['東京都', 13] },
  { field: 'postalCode', validValues: ['', '1000001'], invalidValues: ['100-0001', 1000001] },
  { field: 'email', validValues: ['', 'a'.repeat(254)], invalidValues: [null, 'a'.repeat(255)] },
  { field: 'jobHuntStatus', validValues: [null, 'done'], invalidValues: ['hired'] },
  { field: 'revisions', validValues: [buildRevisions(20), {}], invalidValues: [1, buildRevisions(21)] },
  {
    field: 'photoKey',
    validValues: [null, `students/${student.id}/photo.jpg`],
    invalidValues: ['students/other/photo.jpg', `students/${student.id}/../other/photo.jpg`],
  },
];

describe.each([...textCases, ...listCases, ...flagCases, ...otherCases])(
  '$field',
  ({ field, validValues, invalidValues }) => {
    it('accepts valid values', async () => {
      for (const value of validValues)
        await assertSucceeds(updateProfile(clients.student, { [field]: value }));
    });

    it('rejects a wrong type, form or size', async () => {
      for (const value of invalidValues)
        await assertFails(updateProfile(clients.student, { [field]: value }));
    });
  },
);
