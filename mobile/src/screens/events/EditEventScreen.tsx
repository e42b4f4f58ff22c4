import { buildEventFormValues, type CompanyEvent } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../components/LoadingScreen';
import { useEventLocation } from '../../data/events/useEventLocation';
import { useCompanyEvent } from '../../data/events/useEvents';
import type { ScreenProps } from '../../navigation/rootParams';
import { EventForm } from './EventForm';

function EditEventForm({ event }: { event: CompanyEvent }): ReactElement {
  const { t } = useTranslation();
  const locationQuery = useEventLocation(event);
  // Kept, because the link loads again when the event moves online, and the form must stay mounted.
  const [location, setLocation] = useState(locationQuery.data);
  if (location === undefined && locationQuery.data !== undefined) setLocation(locationQuery.data);

  if (location === undefined)
    return <LoadingScreen title={t('events.form.editTitle')} query={locationQuery} />;
  return <EventForm event={event} initialValues={buildEventFormValues(event, location)} />;
}

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactElement {
  const { t } = useTranslation();
  const eventQuery = useCompanyEvent(route.params.eventId);
  if (eventQuery.data) return <EditEventForm event={eventQuery.data} />;
  return <LoadingScreen title={t('events.form.editTitle')} query={eventQuery} />;
}
