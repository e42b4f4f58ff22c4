import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { buildCompany, toStoredFields } from '../support/builders';
import { createRulesHarness } from '../support/createRulesHarness';
import { createRecruiter } from '../support/creators';

const { clients, company, otherCompany, context, createClient } = await createRulesHarness();
type ClientName = keyof typeof clients;

function updateCompany(clientName: ClientName, fields: object) {
  return updateDoc(doc(clients[clientName], 'companies', company.id), fields);
}

describe('companies', () => {
  it('lets a guest read a company', async () => {
    await assertSucceeds(getDoc(doc(clients.guest, 'companies', company.id)));
  });

  it('lets a recruiter edit the page fields', async () => {
    const fields = {
      tagline: 'New tagline',
      intro: 'New introduction',
      coverKey: `companies/${company.id}/cover.jpg`,
      introVideoKey: `companies/${company.id}/intro.mp4`,
    };

    await assertSucceeds(updateCompany('recruiter', fields));
  });

  it.each(['guest', 'student', 'otherRecruiter'] as const)('denies the page fields to %s', async (name) => {
    await assertFails(updateCompany(name, { tagline: `Written by ${name}` }));
  });

  it.each([
    ['removed', { companyId: null }],
    ['suspended', { isSuspended: true }],
  ])('denies the page fields to a %s recruiter with a valid token', async (_state, userFields) => {
    const { id } = await createRecruiter(context, { companyId: company.id }, userFields);
    const client = createClient(id, { role: 'recruiter' });

    await assertFails(updateDoc(doc(client, 'companies', company.id), { tagline: 'Changed' }));
  });

  it.each([
    { name: 'Renamed' },
    { logoKey: `companies/${company.id}/logo.png` },
    { industry: 'food' },
    { overview: 'New overview' },
    { foundedYear: null },
    { employees: 7 },
    { prefecture: 'osaka' },
    { website: '' },
  ])('lets only an admin write %j', async (fields) => {
    await assertFails(updateCompany('recruiter', fields));
    await assertSucceeds(updateCompany('admin', fields));
  });

  it.each(
    Object.entries({
      status: 'suspended',
      replyTimeDays: 1,
      createdAt: new Date(0),
      isFeatured: true,
      name: '',
      tagline: 'a'.repeat(1_601),
      intro: 'a'.repeat(80_001),
      overview: 'a'.repeat(16_001),
      logoKey: `companies/${otherCompany.id}/logo.png`,
      coverKey: 'students/student/photo.jpg',
      introVideoKey: `companies/${otherCompany.id}/intro.mp4`,
      industry: 'IT!',
      prefecture: 13,
      foundedYear: '2017',
      employees: 1.5,
      website: 'javascript:alert(1)',
    }),
  )('denies an admin a forbidden or invalid %s', async (fieldName, value) => {
    await assertFails(updateCompany('admin', { [fieldName]: value }));
  });

  it('denies creating a company', async () => {
    const newCompany = buildCompany();

    await assertFails(setDoc(doc(clients.admin, 'companies', newCompany.id), toStoredFields(newCompany)));
  });

  it('denies deleting a company', async () => {
    await assertFails(deleteDoc(doc(clients.admin, 'companies', company.id)));
  });
});

describe('companySearchIndex', () => {
  it('lets a guest list it', async () => {
    await assertSucceeds(getDocs(collection(clients.guest, 'companySearchIndex')));
  });

  it.each(['guest', 'student', 'admin'] as const)('denies writing to %s', async (name) => {
    await assertFails(setDoc(doc(clients[name], 'companySearchIndex', company.id), { replyTimeDays: 1 }));
  });
});
