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
import { createPairBlock } from '../support/interests';

const { clients, company, otherCompany, student, otherStudent, context } = await createRulesHarness();
await createPairBlock(context, { company, student }, 'student');
await createPairBlock(context, { company, student }, 'recruiter');

const CLIENT_NAMES = ['student', 'recruiter', 'admin', 'otherStudent', 'otherRecruiter', 'guest'] as const;

describe.each([
  { side: 'student', field: 'studentId', sideId: student.id, readerNames: ['student'] },
  { side: 'recruiter', field: 'companyId', sideId: company.id, readerNames: ['recruiter', 'admin'] },
])('a block by the $side', ({ side, field, sideId, readerNames }) => {
  const blockPath = `blocks/${company.id}_${student.id}_${side}`;
  const missingPath =
    side === 'student'
      ? `blocks/${otherCompany.id}_${student.id}_student`
      : `blocks/${company.id}_${otherStudent.id}_recruiter`;

  describe.each(CLIENT_NAMES)('%s', (clientName) => {
    const client = clients[clientName];
    const isReader = readerNames.includes(clientName);
    const assertReadAccess = isReader ? assertSucceeds : assertFails;
    const verb = isReader ? 'can' : 'cannot';

    it(`${verb} get it`, async () => {
      await assertReadAccess(getDoc(doc(client, blockPath)));
    });

    it(`${verb} learn that one is missing`, async () => {
      await assertReadAccess(getDoc(doc(client, missingPath)));
    });

    it(`${verb} list that side's blocks`, async () => {
      await assertReadAccess(
        getDocs(query(collection(client, 'blocks'), where('side', '==', side), where(field, '==', sideId))),
      );
    });
  });

  describe('the side that blocked', () => {
    const client = side === 'student' ? clients.student : clients.admin;

    it("cannot list blocks without naming its side, which would include the other's", async () => {
      await assertFails(getDocs(query(collection(client, 'blocks'), where(field, '==', sideId))));
    });

    it('cannot create one', async () => {
      await assertFails(setDoc(doc(client, missingPath), { side, [field]: sideId }));
    });

    it('cannot update it', async () => {
      await assertFails(updateDoc(doc(client, blockPath), { studentName: 'Other' }));
    });

    it('cannot delete it', async () => {
      await assertFails(deleteDoc(doc(client, blockPath)));
    });
  });
});

describe("a student's relations", () => {
  const relationsPath = `studentRelations/${student.id}`;

  it('can be read by that student', async () => {
    await assertSucceeds(getDoc(doc(clients.student, relationsPath)));
  });

  it.each(['otherStudent', 'recruiter', 'guest'] as const)('cannot be read by %s', async (clientName) => {
    await assertFails(getDoc(doc(clients[clientName], relationsPath)));
  });

  it('cannot be written by that student', async () => {
    await assertFails(setDoc(doc(clients.student, relationsPath), { reservedEventIds: ['event'] }));
  });
});
