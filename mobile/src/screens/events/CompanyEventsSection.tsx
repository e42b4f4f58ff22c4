import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { useSession } from '../../data/auth/useSession';
import { useNextEvents } from '../../data/events/useEvents';
import { useStudentRelations } from '../../data/students/useStudentRelations';
import { EventCard } from './EventCard';

const PREVIEW_EVENT_COUNT = 2;

interface CompanyEventsSectionProps {
  companyId: string;
}

function NextEvents({ companyId }: CompanyEventsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const relations = useStudentRelations().data;
  // One more than is shown tells whether "See all" has anything to add.
  const events = useNextEvents(companyId, PREVIEW_EVENT_COUNT + 1).data ?? [];
  if (events.length === 0) return null;

  const seeAllAction = {
    label: t('events.seeAll'),
    onPress: () => navigation.navigate('Events', { companyId }),
  };
  return (
    <Section
      title={t('events.title')}
      action={events.length > PREVIEW_EVENT_COUNT ? seeAllAction : undefined}
    >
      {events.slice(0, PREVIEW_EVENT_COUNT).map((event) => (
        <EventCard key={event.id} event={event} isReserved={relations?.reservedEventIds.includes(event.id)} />
      ))}
    </Section>
  );
}

/** Renders nothing when the company has no upcoming event, or for a guest, who may not read events. */
export function CompanyEventsSection({ companyId }: CompanyEventsSectionProps): ReactElement | null {
  const { status } = useSession();
  return status === 'student' || status === 'recruiter' ? <NextEvents companyId={companyId} /> : null;
}
