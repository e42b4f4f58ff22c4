import type { InterestDirection, InterestStatus } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';

interface InterestStatusTagProps {
  status: InterestStatus;
  direction: InterestDirection;
  isReceived: boolean;
}

export function InterestStatusTag({ status, direction, isReceived }: InterestStatusTagProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'pending' && isReceived) {
    const icon = direction === 'offer' ? 'mail' : 'chatbubble-ellipses';
    return <Tag tone="offer" icon={icon} label={t(`interests.direction.${direction}`)} />;
  }
  const label = t(`interests.status.${status}`);
  if (status === 'accepted') return <Tag tone="success" icon="checkmark" label={label} />;
  return <Tag tone={status === 'pending' ? 'warning' : 'neutral'} label={label} />;
}
