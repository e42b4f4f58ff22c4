import { describe, expect, it } from 'vitest';
import { createEventFormSchema, type EventFormValues } from './eventForm';

const CURRENT_TIME_MS = Date.parse('2027-01-10T00:00:00Z');
const MIN_CAPACITY = 5;

function parseForm(overrides: Partial<EventFormValues>) {
  return createEventFormSchema(MIN_CAPACITY, CURRENT_TIME_MS).safeParse({
    title: 'Open office',
    description: '',
    startsAt: CURRENT_TIME_MS + 1,
    durationMinutes: 60,
    isOnline: false,
    location: 'Shibuya',
    capacity: '20',
    ...overrides,
  });
}

describe('createEventFormSchema', () => {
  it.each([
    ['5', 5],
    [' 20 ', 20],
    ['２０名', 20],
    ['1,000', 1_000],
  ])('reads capacity %j as %i', (capacity, expectedCapacity) => {
    expect(parseForm({ capacity }).data?.capacity).toBe(expectedCapacity);
  });

  it.each(['', '4', '1001', '10.5', '-20', '10-20', '1e2', 'twenty'])('rejects capacity %j', (capacity) => {
    expect(parseForm({ capacity }).error?.issues).toMatchObject([{ path: ['capacity'] }]);
  });

  it('rejects a startsAt that has passed', () => {
    expect(parseForm({ startsAt: CURRENT_TIME_MS }).error?.issues).toMatchObject([{ message: 'past_date' }]);
  });

  it('rejects a title of only spaces', () => {
    expect(parseForm({ title: '　 ' }).error?.issues).toMatchObject([{ message: 'required' }]);
  });
});
