import { beforeEach, describe, expect, it } from 'vitest';
import { refreshCompanyFields } from '../../../functions/src/chat/refreshPairFields';
import { cancelCompanyEvents } from '../../../functions/src/events/cancelCompanyEvents';
import { cancelEvent } from '../../../functions/src/events/cancelEvent';
import { notifyEventChange } from '../../../functions/src/events/notifyEventChange';
import { generateId } from '../../support/builders';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createCompany, createRecruiter, createStudent } from '../../support/creators';
import { createEvent, createReservation } from '../../support/events';

const context = createTestContext();
const companyId = generateId('company');
const recruiter = await createRecruiter(context, { companyId });
const student = await createStudent(context);

async function isEventCancelled({ id }: { id: string }) {
  return (await context.firestore.doc(`events/${id}`).get()).get('isCancelled');
}

describe('cancelEvent', () => {
  it("cancels an event of the recruiter's company", async () => {
    const event = await createEvent(context, { companyId });

    await cancelEvent(context, buildCaller(recruiter.id), { eventId: event.id });

    expect(await isEventCancelled(event)).toBe(true);
  });

  it('succeeds when the event is already cancelled', async () => {
    const event = await createEvent(context, { companyId, isCancelled: true });

    await expect(cancelEvent(context, buildCaller(recruiter.id), { eventId: event.id })).resolves.toEqual({});
  });

  it.each([
    ["another company's event", recruiter, { companyId: generateId('company') }, 'forbidden'],
    ['a student', student, {}, 'forbidden'],
    ['an event that has started', recruiter, { startsAt: Date.now() - 1 }, 'event_closed'],
  ])('refuses %s', async (_title, caller, overrides, reason) => {
    const event = await createEvent(context, { companyId, ...overrides });

    const cancellation = cancelEvent(context, buildCaller(caller.id), { eventId: event.id });

    await expect(cancellation).rejects.toMatchObject({ reason });
  });
});

describe('cancelCompanyEvents', () => {
  it("cancels only that company's upcoming events", async () => {
    const closingCompanyId = generateId('company');
    const events = await Promise.all([
      createEvent(context, { companyId: closingCompanyId }),
      createEvent(context, { companyId: closingCompanyId, startsAt: Date.now() - 1 }),
      createEvent(context, { companyId }),
    ]);

    await cancelCompanyEvents(context, closingCompanyId);

    expect(await Promise.all(events.map(isEventCancelled))).toEqual([true, false, false]);
  });
});

describe('notifyEventChange', async () => {
  const event = await createEvent(context, { companyId });
  await createReservation(context, event, student);
  await createReservation(context, await createEvent(context, { companyId }), await createStudent(context));

  beforeEach(() => void context.sentPushes.splice(0));

  it.each([
    [{ startsAt: event.startsAt + 1 }, 'イベントの内容が変更されました。'],
    [{ location: 'Room 2' }, 'イベントの内容が変更されました。'],
    [{ linkRevision: 1 }, 'イベントの内容が変更されました。'],
    [{ isCancelled: true }, 'イベントが中止になりました。'],
  ])('notifies only the students who reserved about %j, once', async (changes, body) => {
    const triggerEventId = JSON.stringify(changes);

    await notifyEventChange(context, event, { ...event, ...changes }, triggerEventId);
    await notifyEventChange(context, event, { ...event, ...changes }, triggerEventId);

    expect(context.sentPushes).toMatchObject([
      { userId: student.id, body, url: `engawa://events/${event.id}` },
    ]);
  });

  it.each([{ reservationCount: 2 }, { capacity: 20 }])('sends nothing about %j', async (changes) => {
    await notifyEventChange(context, event, { ...event, ...changes }, 'trigger');

    expect(context.sentPushes).toEqual([]);
  });
});

it("copies a company's new name onto its events", async () => {
  const company = await createCompany(context, { name: 'Aoba Farms' });
  const event = await createEvent(context, { companyId: company.id, companyName: 'Aoba Robotics' });

  await refreshCompanyFields(context, company.id);

  expect((await context.firestore.doc(`events/${event.id}`).get()).get('companyName')).toBe('Aoba Farms');
});
