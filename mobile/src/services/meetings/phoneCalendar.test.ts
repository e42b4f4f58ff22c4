import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { phoneCalendar } from './phoneCalendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(() => Promise.resolve({ granted: false })),
}));

const ENTRY = {
  title: 'Casual chat',
  startsAt: Date.parse('2099-01-13T07:00:00Z'),
  durationMinutes: 30,
  location: 'Shibuya',
};

function setSystem(name: 'ios' | 'android', version: string | number) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());

it("opens the system's form with the entry's end time", async () => {
  setSystem('ios', '17.0');

  await phoneCalendar.presentEntry(ENTRY);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Casual chat',
    location: 'Shibuya',
    startDate: new Date('2099-01-13T07:00:00Z'),
    endDate: new Date('2099-01-13T07:30:00Z'),
  });
});

it.each([
  ['ios', '17.0'],
  ['android', 34],
] as const)('requests no permission on %s %s', async (name, version) => {
  setSystem(name, version);

  await phoneCalendar.presentEntry(ENTRY);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a denied permission on iOS 16', async () => {
  setSystem('ios', '16.7');

  expect(await phoneCalendar.presentEntry(ENTRY)).toBe('denied');
});
