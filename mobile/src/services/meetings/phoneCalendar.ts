import { getEndTime } from '@engawa/core';
// Only this entry point of expo-calendar opens the form without access to the user's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from './Calendar';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired(): boolean {
  return (
    Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export const phoneCalendar: Calendar = {
  async presentEntry({ title, startsAt, durationMinutes, location }) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
    await createEventInCalendarAsync({
      title,
      location,
      startDate: new Date(startsAt),
      endDate: new Date(getEndTime(startsAt, durationMinutes)),
    });
    return 'presented';
  },
};
