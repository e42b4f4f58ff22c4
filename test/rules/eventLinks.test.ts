import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createRulesHarness } from '../support/createRulesHarness';
import { createEvent, createReservation } from '../support/events';

const LINK = { url: 'https://meet.example/tea' };

const { clients, company, student, context } = await createRulesHarness();
const event = await createEvent(context, { companyId: company.id, isOnline: true, location: LINK.url });
await createReservation(context, event, student);

function getReference(clientName: keyof typeof clients, eventId = event.id) {
  return doc(clients[clientName], 'eventLinks', eventId);
}

describe("reading an event's link", () => {
  it('is allowed for a student who holds a seat', async () => {
    await assertSucceeds(getDoc(getReference('student')));
  });

  it('is allowed for a recruiter of its company', async () => {
    await assertSucceeds(getDoc(getReference('recruiter')));
  });

  it.each(['guest', 'otherStudent', 'otherRecruiter'] as const)('is denied for %s', async (clientName) => {
    await assertFails(getDoc(getReference(clientName)));
  });

  it('is denied through a list', async () => {
    await assertFails(getDocs(collection(clients.student, 'eventLinks')));
  });
});

describe("writing an event's link", () => {
  it('is allowed for a recruiter of its company', async () => {
    await assertSucceeds(setDoc(getReference('recruiter'), LINK));
  });

  it.each(['guest', 'student', 'otherRecruiter'] as const)('is denied for %s', async (clientName) => {
    await assertFails(setDoc(getReference(clientName), LINK));
  });

  it.each([
    ['an overlong url', { url: 'a'.repeat(4_801) }],
    ['an unknown field', { ...LINK, password: '1234' }],
  ])('is denied with %s', async (_title, fields) => {
    await assertFails(setDoc(getReference('recruiter'), fields));
  });

  it('is denied without an event', async () => {
    await assertFails(setDoc(getReference('recruiter', 'missing'), LINK));
  });
});

it("denies deleting an event's link", async () => {
  await assertFails(deleteDoc(getReference('admin')));
});
