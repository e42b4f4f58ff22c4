import { buildEventFormValues, type CompanyEvent } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useEventLocation } from '../../data/events/useEventLocation';
import { useCompanyEvent } from '../../data/events/useEvents';
import type { LiveQuery } from '../../data/useLiveQuery';
import type { ScreenProps } from '../../navigation/rootParams';
import { EventForm } from './EventForm';

function PendingForm({ query }: { query: LiveQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('events.form.editTitle')}>
      <QueryView query={query} skeleton="detail">
        {() => null}
      </QueryView>
    </Screen>
  );
}

function EditEventForm({ event }: { event: CompanyEvent }): ReactElement {
  const locationQuery = useEventLocation(event);
  // Kept, because the link loads again when the event moves online, and the form must stay mounted.
  const [location, setLocation] = useState(locationQuery.data);
  if (location === undefined && locationQuery.data !== undefined) setLocation(locationQuery.data);

  if (location === undefined) return <PendingForm query={locationQuery} />;
  return <EventForm event={event} initialValues={buildEventFormValues(event, location)} />;
}

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactElement {
  const eventQuery = useCompanyEvent(route.params.eventId);
  return eventQuery.data ? <EditEventForm event={eventQuery.data} /> : <PendingForm query={eventQuery} />;
}
