import { type CompanyEvent, isEventUpcoming } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCompany } from '../../data/companies/useCompany';
import { useNow } from '../../hooks/useNow';
import { useDateFormat } from '../../i18n/useDateFormat';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { LinkedText } from '../chat/LinkedText';
import { StoredCompanyCover } from '../media/StoredCompanyCover';
import { useTimeRange } from '../meetings/useTimeRange';
import { EventHost } from './EventHost';
import { EventLocationRow } from './EventLocationRow';
import { EventTags } from './EventTags';

const COVER_HEIGHT = 104;

interface EventOverviewProps {
  event: CompanyEvent;
  isReserved?: boolean;
  /** An online event's link is shown only to its company and to those who hold a seat. */
  isLinkShown: boolean;
}

export function EventOverview({ event, isReserved, isLinkShown }: EventOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAs } = useDateFormat();
  const nowMs = useNow().getTime();
  const timeRange = useTimeRange(event);
  const { companyId, reservationCount, capacity } = event;
  const coverKey = useCompany(companyId).data?.coverKey ?? null;
  return (
    <>
      {event.isCancelled && (
        <Notice tone="danger" icon="close-circle" message={t('events.cancelledNotice')} />
      )}
      <Card isPadded={false} variant="surface">
        <StoredCompanyCover companyId={companyId} coverKey={coverKey} height={COVER_HEIGHT} />
      </Card>
      <EventTags event={event} isReserved={isReserved}>
        <Tag tone="offer" icon="sparkles" label={t('events.exclusive')} />
      </EventTags>
      <Text variant="title" role="heading">
        {event.title}
      </Text>
      <Touchable onPress={() => navigation.navigate('CompanyDetail', { companyId })}>
        <Row gap="sm" justify="space-between" style={styles.host}>
          <EventHost event={event} logoSize={32} />
          <Icon name="chevron-forward" size={16} color="muted" />
        </Row>
      </Touchable>
      <ListGroup>
        <ListRow
          icon="time-outline"
          title={formatAs(event.startsAt, 'dateWithWeekday')}
          subtitle={timeRange}
        />
        {event.isOnline && !isLinkShown ? (
          <ListRow
            icon="videocam-outline"
            title={t('events.online')}
            subtitle={isEventUpcoming(event, nowMs) ? t('events.linkAfterReserving') : undefined}
          />
        ) : (
          <EventLocationRow event={event} />
        )}
        <ListRow icon="people-outline" title={t('events.seatsTaken', { reservationCount, capacity })} />
      </ListGroup>
      {!!event.description && (
        <Section title={t('events.about')}>
          <LinkedText text={event.description} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ host: { minHeight: MIN_TOUCH_SIZE } });
