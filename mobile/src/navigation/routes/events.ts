import { EditEventScreen } from '../../screens/events/EditEventScreen';
import { EventDetailScreen } from '../../screens/events/EventDetailScreen';
import { EventsScreen } from '../../screens/events/EventsScreen';
import { ManageEventsScreen } from '../../screens/events/ManageEventsScreen';
import { NewEventScreen } from '../../screens/events/NewEventScreen';
import type { RouteTable } from '../RouteTable';

export type EventRouteParams = {
  Events: { companyId?: string } | undefined;
  EventDetail: { eventId: string };
  ManageEvents: undefined;
  NewEvent: undefined;
  EditEvent: { eventId: string };
};

export const EVENT_ROUTES: RouteTable<EventRouteParams> = {
  Events: { component: EventsScreen, audience: 'member', path: 'events' },
  EventDetail: { component: EventDetailScreen, audience: 'member', path: 'events/:eventId' },
  ManageEvents: { component: ManageEventsScreen, audience: 'recruiter', path: 'company/events' },
  NewEvent: { component: NewEventScreen, audience: 'recruiter' },
  EditEvent: { component: EditEventScreen, audience: 'recruiter' },
};
