import type { Interest, RecruiterProfile } from '@engawa/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ExpandableText } from '../../components/ExpandableText';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { StoredAvatar } from '../media/StoredAvatar';

function OfferSender({ recruiter }: { recruiter: RecruiterProfile }): ReactElement {
  return (
    <Row gap="sm">
      <StoredAvatar name={recruiter.displayName} photoKey={recruiter.photoKey} size={24} />
      <Text variant="caption" color="muted">
        {[recruiter.displayName, recruiter.title].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

/** The message of a pending interest. An offer's is signed by the recruiter who wrote it. */
export function InterestMessage({ interest }: { interest: Interest }): ReactElement | null {
  if (interest.message === '') return null;
  return (
    <Card variant="surface" style={styles.message}>
      {/* The key resets the expansion when a list recycles the card. */}
      <ExpandableText key={interest.id} text={interest.message} collapsedLineCount={6} />
      {interest.senderProfile && <OfferSender recruiter={interest.senderProfile} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { padding: SPACING.md, gap: SPACING.sm, borderRadius: RADIUS.field },
});
