import type { Interest } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { InterestMessage } from '../interests/InterestMessage';
import { useInterestDateLabel } from '../interests/useInterestDateLabel';

interface RelationshipCardProps {
  kind: 'received' | 'sent' | 'declined';
  interest: Interest;
}

/** The interest that stands between the recruiter's company and a student. */
export function RelationshipCard({ kind, interest }: RelationshipCardProps): ReactElement {
  const { t } = useTranslation();
  const dateLabel = useInterestDateLabel(interest, useNow());
  return (
    <Card>
      <Column>
        <Text weight="bold" color={kind === 'received' ? 'offer' : 'text'}>
          {t(`students.relationship.${kind}`)}
        </Text>
        <Text variant="caption" color="muted">
          {dateLabel}
        </Text>
      </Column>
      <InterestMessage interest={interest} />
    </Card>
  );
}
