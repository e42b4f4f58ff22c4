import type { ReactElement } from 'react';
import { getDefaultDateTime } from '../meetings/DateTimeField';
import { EventForm } from './EventForm';

export function NewEventScreen(): ReactElement {
  return (
    <EventForm
      initialValues={{
        title: '',
        description: '',
        startsAt: getDefaultDateTime(),
        durationMinutes: 60,
        isOnline: false,
        location: '',
        capacity: '20',
      }}
    />
  );
}
