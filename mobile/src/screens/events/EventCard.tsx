import type { CompanyEvent } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { DateTile } from '../../components/DateTile';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useTimeRange } from '../meetings/useTimeRange';
import { EventTags } from './EventTags';

interface EventCardProps {
  event: CompanyEvent;
  isReserved?: boolean;
  /** Shown under the time. */
  children?: ReactNode;
}

export function EventCard({ event, isReserved, children }: EventCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatAs } = useDateFormat();
  const timeRange = useTimeRange(event);
  return (
    <Card onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <Row gap="md" align="flex-start">
        <DateTile
          weekday={formatAs(event.startsAt, 'weekday')}
          day={formatAs(event.startsAt, 'dayOfMonth')}
        />
        <Column isFlexible gap="sm">
          <Column>
            <Text weight="bold">{event.title}</Text>
            <Text variant="caption" color="muted">
              {formatAs(event.startsAt, 'shortDate')} · {timeRange}
            </Text>
          </Column>
          {children}
          <EventTags event={event} isReserved={isReserved} />
        </Column>
      </Row>
    </Card>
  );
}
