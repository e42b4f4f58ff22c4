import type { CompanyEvent } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useMemberSession } from '../../data/auth/useSession';
import { useCompany } from '../../data/companies/useCompany';
import { useCompanyEvent } from '../../data/events/useEvents';
import { useAttendees } from '../../data/events/useReservations';
import type { LiveQuery } from '../../data/useLiveQuery';
import type { ScreenProps } from '../../navigation/rootParams';
import { EventOverview } from './EventOverview';
import { RecruiterEventDetail } from './RecruiterEventDetail';
import { StudentEventDetail } from './StudentEventDetail';

/** The loading and error states, and another company's event. */
function ReadOnlyEvent({ eventQuery }: { eventQuery: LiveQuery<CompanyEvent> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('events.detailTitle')}>
      <QueryView query={eventQuery} skeleton="detail">
        {(event) => <EventOverview event={event} isLinkShown={false} />}
      </QueryView>
    </Screen>
  );
}

function RecruiterEvent({ eventId, companyId }: { eventId: string; companyId: string }): ReactElement {
  // These listeners start together, so the event, its attendees and its cover take one round trip.
  const eventQuery = useCompanyEvent(eventId);
  const attendees = useAttendees(eventId, companyId);
  useCompany(companyId);
  if (eventQuery.data?.companyId !== companyId) return <ReadOnlyEvent eventQuery={eventQuery} />;
  return <RecruiterEventDetail event={eventQuery.data} attendees={attendees} />;
}

function StudentEvent({ eventId }: { eventId: string }): ReactElement {
  const eventQuery = useCompanyEvent(eventId);
  return eventQuery.data ? (
    <StudentEventDetail event={eventQuery.data} />
  ) : (
    <ReadOnlyEvent eventQuery={eventQuery} />
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { eventId } = route.params;
  const session = useMemberSession();
  if (session.status === 'student') return <StudentEvent eventId={eventId} />;
  return <RecruiterEvent eventId={eventId} companyId={session.companyId} />;
}
