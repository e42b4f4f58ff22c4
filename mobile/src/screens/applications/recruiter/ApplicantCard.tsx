import type { Applicant } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { InlineIcon } from '../../../components/InlineIcon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useScaledWindowWidth } from '../../../hooks/useScaledWindowWidth';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { ApplicantIdentity } from '../ApplicantIdentity';
import { StatusControl } from './StatusControl';

/** In a narrower scaled window the status moves to the second line, and leaves the first to the name. */
const MIN_WIDE_LAYOUT_WIDTH = 360;

export function ApplicantCard({ applicant }: { applicant: Applicant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useScaledWindowWidth() < MIN_WIDE_LAYOUT_WIDTH;
  const { formatRelativeDay } = useDateFormat();
  const { id: applicationId, resume, entrySheet, createdAt } = applicant;
  const documents = t(entrySheet ? 'applications.company.resumeAndEntrySheet' : 'applications.resume');
  const date = formatRelativeDay(createdAt, 'shortDate');

  function openReview(): void {
    navigation.navigate('ApplicationReview', { applicationId });
  }

  // The key keeps a pending change from following a recycled row.
  const statusControl = <StatusControl key={applicationId} applicant={applicant} />;
  return (
    <Card isPadded={false} style={[styles.card, isNarrow && styles.narrowCard]}>
      <Row gap="sm">
        <Touchable onPress={openReview} style={styles.identity}>
          <ApplicantIdentity resume={resume} />
        </Touchable>
        {!isNarrow && statusControl}
      </Row>
      <Row gap="sm">
        <Touchable onPress={openReview} style={[styles.documents, !isNarrow && styles.underName]}>
          <InlineIcon name={resume ? 'document-text-outline' : 'calendar-outline'} size={15} color="muted" />
          <Text variant="caption" color="muted">
            {resume ? `${documents} · ${date}` : date}
          </Text>
        </Touchable>
        {isNarrow && statusControl}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  narrowCard: { paddingBottom: SPACING.xs },
  identity: { flex: 1 },
  documents: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.sm,
  },
  underName: { marginTop: -SPACING.xs, paddingLeft: 56 },
});
