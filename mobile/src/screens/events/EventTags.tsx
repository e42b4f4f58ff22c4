import { type CompanyEvent, countOpenSeats, getEventStatus } from '@engawa/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { useNow } from '../../hooks/useNow';

const FEW_SEATS_COUNT = 5;

interface EventTagsProps {
  event: CompanyEvent;
  isReserved?: boolean;
}

function StatusTag({ event, isReserved = false }: EventTagsProps): ReactElement {
  const { t } = useTranslation();
  const status = getEventStatus(event, useNow().getTime());
  if (status === 'cancelled') return <Tag tone="danger" label={t('events.status.cancelled')} />;
  if (isReserved && status !== 'ended')
    return <Tag tone="success" icon="checkmark" label={t('events.reserved')} />;
  if (status !== 'open') return <Tag label={t(`events.status.${status}`)} />;
  const count = countOpenSeats(event);
  return (
    <Tag tone={count <= FEW_SEATS_COUNT ? 'warning' : 'neutral'} label={t('events.seatsLeft', { count })} />
  );
}

export function EventTags({
  event,
  isReserved,
  children,
}: EventTagsProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" isWrapping>
      <Tag tone="accent" label={t(event.isOnline ? 'events.online' : 'events.inPerson')} />
      <StatusTag event={event} isReserved={isReserved} />
      {children}
    </Row>
  );
}
