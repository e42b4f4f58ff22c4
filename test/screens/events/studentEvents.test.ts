import type { CompanyEvent } from '@engawa/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { confirmAction, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createCompany, createStudent } from '../../support/creators';
import { createEvent, createReservation, readSeatCounts } from '../../support/events';
import { createPairBlock } from '../../support/interests';
import { setIsOnline } from '../../support/mocks/netInfo';
import { renderApp } from '../../support/renderApp';

const ONLINE_EVENT = { isOnline: true, location: 'https://meet.example/tea' };

async function createScenario(overrides: Partial<CompanyEvent> = {}, { isReserved = false } = {}) {
  const [company, student] = await Promise.all([
    createCompany(backendContext),
    createStudent(backendContext),
  ]);
  const event = await createEvent(backendContext, { companyId: company.id, ...overrides });
  if (isReserved) await createReservation(backendContext, event, student);
  return { company, event, student };
}

async function openEvent(...scenario: Parameters<typeof createScenario>) {
  const { event, student } = await createScenario(...scenario);
  const presentEntry = jest.fn().mockResolvedValue('presented');
  await renderApp({
    userId: student.id,
    url: `engawa://events/${event.id}`,
    services: { calendar: { presentEntry } },
  });
  return { event, presentEntry };
}

describe('an event', () => {
  it('is reserved with one tap', async () => {
    await openEvent();

    await pressButton('Reserve a seat');

    expect(await screen.findByText('Reserved')).toBeOnTheScreen();
    expect(await screen.findByText('1 of 10 seats taken')).toBeOnTheScreen();
  });

  it('hides its link until a seat is reserved', async () => {
    await openEvent(ONLINE_EVENT);
    await screen.findByText('The link shows once you have a seat');

    await pressButton('Reserve a seat');

    expect(await screen.findByRole('link', { name: ONLINE_EVENT.location })).toBeOnTheScreen();
  });

  it('frees the seat after a confirmation', async () => {
    const { event } = await openEvent({}, { isReserved: true });

    await pressButton('Cancel reservation');
    await confirmAction('Give up your seat?', 'Give up my seat');
    await screen.findByRole('button', { name: 'Reserve a seat' });

    expect(await readSeatCounts(backendContext, event.id)).toEqual({ reservationCount: 0, documentCount: 0 });
  });

  it.each([
    ['address', {}],
    ['link', ONLINE_EVENT],
  ])('is added to the calendar with its %s', async (_title, overrides) => {
    const { event, presentEntry } = await openEvent(overrides, { isReserved: true });
    const { title, startsAt, durationMinutes, location } = event;

    await pressButton('Add to calendar');

    await waitFor(() =>
      expect(presentEntry).toHaveBeenCalledWith(
        expect.objectContaining({ title, startsAt, durationMinutes, location }),
      ),
    );
  });

  it.each([
    ['Full', { capacity: 3, reservationCount: 3 }],
    ['Cancelled', { isCancelled: true }],
    ['Already started', { startsAt: Date.now(), durationMinutes: 480 }],
    ['Ended', { startsAt: Date.parse('2020-01-01') }],
  ])('cannot be reserved when it is %s', async (buttonLabel, overrides) => {
    await openEvent(overrides);

    expect(await screen.findByRole('button', { name: buttonLabel })).toBeDisabled();
  });

  it('cannot be reserved offline', async () => {
    await openEvent();
    await screen.findByRole('button', { name: 'Reserve a seat' });

    setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Reserve a seat' })).toBeDisabled();
  });

  it('is reported when it does not exist', async () => {
    const student = await createStudent(backendContext);

    await renderApp({ userId: student.id, url: 'engawa://events/missing' });

    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it("shows a company's upcoming events only", async () => {
    const { event, student } = await createScenario({ title: 'Upcoming tour' });
    const { companyId } = event;
    await createEvent(backendContext, { companyId, title: 'Past tour', startsAt: Date.now() - 1 });
    await createEvent(backendContext, { companyId, title: 'Cancelled tour', isCancelled: true });
    await createScenario({ title: 'Other tour' });

    await renderApp({ userId: student.id, url: `engawa://events?companyId=${companyId}` });

    expect(await screen.findAllByText(/ tour$/)).toEqual([screen.getByText('Upcoming tour')]);
  });

  it('leaves out the events of a company that the student blocked', async () => {
    const { company, event, student } = await createScenario();
    await renderApp({ userId: student.id, url: `engawa://events?companyId=${company.id}` });
    await screen.findByText(event.title);

    await createPairBlock(backendContext, { company, student }, 'student');

    expect(await screen.findByText('No events coming up')).toBeOnTheScreen();
  });

  it('keeps a cancelled event under Your seats, marked as cancelled', async () => {
    const { student } = await createScenario({ isCancelled: true }, { isReserved: true });
    await renderApp({ userId: student.id, url: 'engawa://events' });

    fireEvent.press(await screen.findByRole('tab', { name: 'Your seats' }));

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});
