import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useMemberSession } from '../../data/auth/useSession';
import { useCompanyEvent } from '../../data/events/useEvents';
import { useAttendees } from '../../data/events/useReservations';
import type { ScreenProps } from '../../navigation/rootParams';
import { EventOverview } from './EventOverview';
import { RecruiterEventDetail } from './RecruiterEventDetail';
import { StudentEventDetail } from './StudentEventDetail';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const session = useMemberSession();
  const eventQuery = useCompanyEvent(route.params.eventId);
  // Started with the event, so that both take one round trip.
  const attendees = useAttendees(route.params.eventId);
  const event = eventQuery.data;

  if (event && session.status === 'student') return <StudentEventDetail event={event} />;
  if (session.status === 'recruiter' && event?.companyId === session.companyId) {
    return <RecruiterEventDetail event={event} attendees={attendees} />;
  }
  return (
    <Screen title={t('events.detailTitle')}>
      <QueryView query={eventQuery} skeleton="detail">
        {(otherCompanyEvent) => <EventOverview event={otherCompanyEvent} isLinkShown={false} />}
      </QueryView>
    </Screen>
  );
}
