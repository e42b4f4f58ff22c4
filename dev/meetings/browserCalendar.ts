import { getEndTime } from '@engawa/core';
import { format } from 'date-fns/format';
import type { Calendar } from '../../mobile/src/services/meetings/Calendar';
import { showSuccess } from '../../mobile/src/stores/feedbackStore';

/** A browser has no calendar, so the preview shows what the phone's form would be filled with. */
export const browserCalendar: Calendar = {
  presentEntry({ title, startsAt, durationMinutes }) {
    const period = `${format(startsAt, 'yyyy-MM-dd HH:mm')}–${format(getEndTime(startsAt, durationMinutes), 'HH:mm')}`;
    showSuccess(`Calendar preview: ${title}, ${period}`);
    return Promise.resolve('presented');
  },
};
