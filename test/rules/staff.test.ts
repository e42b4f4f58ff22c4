import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createRulesHarness } from '../support/createRulesHarness';

const { clients, student, recruiter, company } = await createRulesHarness();
const recruiterPath = `recruiters/${recruiter.id}`;

function listByCompany(clientName: keyof typeof clients, collectionName: string) {
  return getDocs(
    query(collection(clients[clientName], collectionName), where('companyId', '==', company.id)),
  );
}

describe('recruiters', () => {
  it.each(['student', 'recruiter', 'otherRecruiter'] as const)('is readable by %s', async (clientName) => {
    await assertSucceeds(listByCompany(clientName, 'recruiters'));
  });

  it('is hidden from a guest', async () => {
    await assertFails(getDoc(doc(clients.guest, recruiterPath)));
  });

  it('lets a recruiter edit their name, title and photo', async () => {
    await assertSucceeds(
      updateDoc(doc(clients.recruiter, recruiterPath), {
        displayName: 'Mio Tani',
        title: '',
        photoKey: `${recruiterPath}/photo.jpg`,
      }),
    );
  });

  it.each(['guest', 'student', 'admin', 'otherRecruiter'] as const)(
    'is not editable by %s',
    async (clientName) => {
      await assertFails(updateDoc(doc(clients[clientName], recruiterPath), { title: 'Intern' }));
    },
  );

  it.each([
    ['isAdmin', true],
    ['companyId', 'another-company'],
    ['displayName', ''],
    ['title', 'a'.repeat(1_601)],
    ['photoKey', `students/${student.id}/photo.jpg`],
  ])("refuses a recruiter's own invalid %s", async (field, value) => {
    await assertFails(updateDoc(doc(clients.recruiter, recruiterPath), { [field]: value }));
  });

  it('does not let a student create their own', async () => {
    await assertFails(
      setDoc(doc(clients.student, 'recruiters', student.id), {
        displayName: 'Sora',
        title: '',
        photoKey: null,
        companyId: company.id,
        isAdmin: false,
      }),
    );
  });
});

describe('invites', () => {
  it("lets an admin list their company's", async () => {
    await assertSucceeds(listByCompany('admin', 'invites'));
  });

  it.each(['guest', 'student', 'recruiter', 'otherRecruiter'] as const)(
    'is not listed by %s',
    async (clientName) => {
      await assertFails(listByCompany(clientName, 'invites'));
    },
  );

  it('cannot be read by its code, which would allow guessing', async () => {
    await assertFails(getDoc(doc(clients.student, 'invites/AB01CD23EF45')));
  });

  it('is not created by an admin directly', async () => {
    await assertFails(
      setDoc(doc(clients.admin, 'invites/AB01CD23EF45'), { companyId: company.id, isAdmin: true }),
    );
  });
});
