import type { CompanyEvent } from '@engawa/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { confirmAction, fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createCompany, createRecruiter, createStudent } from '../../support/creators';
import { createEvent, createReservation } from '../../support/events';
import { renderApp } from '../../support/renderApp';
import { devServer } from '../../support/testBackend';

const LINK = 'https://meet.example/tea';

async function selectFormat(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

async function createCompanyRecruiter() {
  return createRecruiter(backendContext, { companyId: (await createCompany(backendContext)).id });
}

async function openNewEventForm() {
  await renderApp({ userId: (await createCompanyRecruiter()).id, url: 'engawa://company/events' });
  await pressButton('New event');
}

/** Opens an event that has 5 reservations, one of them by the returned student. */
async function openReservedEvent(overrides: Partial<CompanyEvent> = {}) {
  const [recruiter, student] = await Promise.all([createCompanyRecruiter(), createStudent(backendContext)]);
  const event = await createEvent(backendContext, {
    companyId: recruiter.companyId,
    reservationCount: 4,
    ...overrides,
  });
  await createReservation(backendContext, event, student);
  await renderApp({ userId: recruiter.id, url: `engawa://events/${event.id}` });
  return student;
}

function waitForPush(studentId: string, body: string) {
  return waitFor(async () => expect(await devServer.listPushes(studentId)).toMatchObject([{ body }]));
}

describe('a new event', () => {
  it('appears in the list once it is published', async () => {
    await openNewEventForm();
    await fillField('Title', 'Tea with the team');
    await fillField('Address', 'Shibuya');
    await fillField('Seats', '１２名');

    await pressButton('Publish event');

    expect(await screen.findByText('0 of 12 seats taken')).toBeOnTheScreen();
  });

  it('shows its link to the company once it is published online', async () => {
    await openNewEventForm();
    await fillField('Title', 'Tea with the team');
    await selectFormat('Online');
    await fillField('Meeting link', LINK);

    await pressButton('Publish event');
    await pressButton(/Tea with the team/);

    expect(await screen.findByRole('link', { name: LINK })).toBeOnTheScreen();
  });

  it('does not take its link for its address', async () => {
    await openNewEventForm();
    await selectFormat('Online');
    await fillField('Meeting link', LINK);

    await selectFormat('In person');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('');
  });

  it('keeps its address while it is online', async () => {
    await openNewEventForm();
    await fillField('Address', 'Shibuya');

    await selectFormat('Online');
    await selectFormat('In person');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Shibuya');
  });

  it('marks its missing title and address', async () => {
    await openNewEventForm();

    await pressButton('Publish event');

    expect(await screen.findAllByText('Fill this in')).toHaveLength(2);
  });

  it('asks before typed text is discarded', async () => {
    await openNewEventForm();
    await fillField('Title', 'Tea with the team');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});

describe('an event with reservations', () => {
  it('lists who is coming', async () => {
    const student = await openReservedEvent();

    expect(await screen.findByText(student.fullName)).toBeOnTheScreen();
  });

  it('notifies them of a change', async () => {
    const student = await openReservedEvent();
    await pressButton('Edit');
    await fillField('Address', 'Room 2');

    await pressButton('Save');

    await waitForPush(student.id, 'イベントの内容が変更されました。');
  });

  it('notifies them of a new link', async () => {
    const student = await openReservedEvent({ isOnline: true, location: LINK });
    await pressButton('Edit');
    await fillField('Meeting link', 'https://meet.example/coffee');

    await pressButton('Save');

    await waitForPush(student.id, 'イベントの内容が変更されました。');
  });

  it('notifies them of its cancellation', async () => {
    const student = await openReservedEvent();

    await pressButton('Cancel event');
    await confirmAction('Cancel this event?', 'Cancel the event');

    await waitForPush(student.id, 'イベントが中止になりました。');
  });

  it('refuses fewer seats than are reserved', async () => {
    await openReservedEvent();
    await pressButton('Edit');
    await fillField('Seats', '4');

    await pressButton('Save');

    expect(await screen.findByRole('alert', { name: 'Enter a number from 5 to 1,000' })).toBeOnTheScreen();
  });
});

it("shows another company's event without its attendees or actions", async () => {
  const event = await createEvent(backendContext, { companyId: (await createCompany(backendContext)).id });

  await renderApp({ userId: (await createCompanyRecruiter()).id, url: `engawa://events/${event.id}` });

  await screen.findByText(event.title);
  expect(screen.queryByText(/^(Who's coming|Edit)$/)).toBeNull();
});
