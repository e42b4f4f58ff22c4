import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCompanyEvent } from '../../data/events/useEvents';
import type { ScreenProps } from '../../navigation/rootParams';
import { EventForm } from './EventForm';

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactElement {
  const { t } = useTranslation();
  const eventQuery = useCompanyEvent(route.params.eventId);
  if (eventQuery.data) return <EventForm event={eventQuery.data} />;
  return (
    <Screen title={t('events.form.editTitle')}>
      <QueryView query={eventQuery} skeleton="detail">
        {() => null}
      </QueryView>
    </Screen>
  );
}
