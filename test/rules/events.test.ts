import type { CompanyEvent } from '@engawa/core';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addDays, subDays } from 'date-fns';
import { collection, deleteDoc, doc, getDocs, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { generateId } from '../support/builders';
import { createRulesHarness } from '../support/createRulesHarness';
import { createEvent } from '../support/events';

const { clients, company, context } = await createRulesHarness();
type ClientName = keyof typeof clients;

const NEW_EVENT = {
  companyId: company.id,
  companyName: company.name,
  companyLogoKey: company.logoKey,
  title: 'Open office evening',
  description: '',
  startsAt: addDays(new Date(), 7),
  durationMinutes: 60,
  isOnline: false,
  location: 'Shibuya',
  linkRevision: 0,
  capacity: 10,
  reservationCount: 0,
  isCancelled: false,
};

const INVALID_FIELDS: [string, object][] = [
  ['an empty title', { title: '' }],
  ['an overlong title', { title: 'a'.repeat(1_601) }],
  ['an overlong description', { description: 'a'.repeat(32_001) }],
  ['a startsAt in the past', { startsAt: subDays(new Date(), 1) }],
  ['a startsAt that is not a timestamp', { startsAt: '2099-01-01' }],
  ['durationMinutes 0', { durationMinutes: 0 }],
  ['durationMinutes 1441', { durationMinutes: 1_441 }],
  ['a fractional durationMinutes', { durationMinutes: 1.5 }],
  ['an isOnline that is not a boolean', { isOnline: 'yes' }],
  ['an empty location', { location: '' }],
  ['a location that would publish its link', { isOnline: true, location: 'https://meet.example/tea' }],
  ['a linkRevision that is not an integer', { linkRevision: '1' }],
  ['a false companyName', { companyName: 'Another company' }],
  ['a false companyLogoKey', { companyLogoKey: 'companies/other/logo.jpg' }],
  ['capacity 0', { capacity: 0 }],
  ['capacity 1001', { capacity: 1_001 }],
  ['a fractional capacity', { capacity: 10.5 }],
  ['a reservationCount', { reservationCount: 1 }],
  ["another event's eventId", { eventId: 'other' }],
  ['isCancelled', { isCancelled: true }],
  ['an unknown field', { isFeatured: true }],
];

function writeNewEvent(clientName: ClientName, fields: object = {}, eventId = generateId('event')) {
  return setDoc(doc(clients[clientName], 'events', eventId), { ...NEW_EVENT, eventId, ...fields });
}

async function writeEventUpdate(
  clientName: ClientName,
  fields: object,
  storedFields: Partial<CompanyEvent> = {},
) {
  const { id } = await createEvent(context, { companyId: company.id, ...storedFields });
  return updateDoc(doc(clients[clientName], 'events', id), fields);
}

describe('reading events', () => {
  it.each(['student', 'recruiter', 'otherRecruiter'] as const)('is allowed for %s', async (clientName) => {
    await assertSucceeds(getDocs(collection(clients[clientName], 'events')));
  });

  it('is denied for a guest', async () => {
    await assertFails(getDocs(collection(clients.guest, 'events')));
  });
});

describe('creating an event', () => {
  it('is allowed for a recruiter of its company', async () => {
    await assertSucceeds(writeNewEvent('recruiter'));
  });

  it.each(['guest', 'student', 'otherRecruiter'] as const)('is denied for %s', async (clientName) => {
    await assertFails(writeNewEvent(clientName));
  });

  it('is allowed online, without a location', async () => {
    await assertSucceeds(writeNewEvent('recruiter', { isOnline: true, location: '' }));
  });

  it('is allowed together with its link', async () => {
    const eventId = generateId('event');
    const batch = writeBatch(clients.recruiter)
      .set(doc(clients.recruiter, 'events', eventId), { ...NEW_EVENT, eventId })
      .set(doc(clients.recruiter, 'eventLinks', eventId), { url: '' });

    await assertSucceeds(batch.commit());
  });

  it('is denied with an underscore in its ID', async () => {
    await assertFails(writeNewEvent('recruiter', {}, `${generateId('event')}_1`));
  });

  it.each(INVALID_FIELDS)('is denied with %s', async (_title, fields) => {
    await assertFails(writeNewEvent('recruiter', fields));
  });
});

describe('updating an event', () => {
  it('is allowed for a recruiter of its company', async () => {
    await assertSucceeds(writeEventUpdate('recruiter', { title: 'Tea with the team' }));
  });

  it.each(['guest', 'student', 'otherRecruiter'] as const)('is denied for %s', async (clientName) => {
    await assertFails(writeEventUpdate(clientName, { title: 'Tea with the team' }));
  });

  it.each([...INVALID_FIELDS, ['another companyId', { companyId: 'other' }]])(
    'is denied with %s',
    async (_title, fields) => {
      await assertFails(writeEventUpdate('recruiter', fields));
    },
  );

  it('is allowed with a capacity equal to reservationCount', async () => {
    await assertSucceeds(writeEventUpdate('recruiter', { capacity: 5 }, { reservationCount: 5 }));
  });

  it('is denied with a capacity below reservationCount', async () => {
    await assertFails(writeEventUpdate('recruiter', { capacity: 4 }, { reservationCount: 5 }));
  });

  it('is denied once it is cancelled', async () => {
    await assertFails(writeEventUpdate('recruiter', { title: 'Tea with the team' }, { isCancelled: true }));
  });
});

it('denies deleting an event', async () => {
  const { id } = await createEvent(context, { companyId: company.id });

  await assertFails(deleteDoc(doc(clients.admin, 'events', id)));
});
