import type { Applicant } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { ApplicantIdentity } from '../ApplicantIdentity';
import { StatusControl } from './StatusControl';

/** At normal text size. The status wraps below a name that would otherwise be narrower. */
const MIN_IDENTITY_WIDTH = 135;

export function ApplicantCard({ applicant }: { applicant: Applicant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { formatRelativeDay } = useDateFormat();
  const { id: applicationId, resume, entrySheet, createdAt } = applicant;
  const documents = t(entrySheet ? 'applications.company.resumeAndEntrySheet' : 'applications.resume');
  const date = formatRelativeDay(createdAt, 'shortDate');

  function openReview(): void {
    navigation.navigate('ApplicationReview', { applicationId });
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <Row gap="sm" isWrapping justify="flex-end">
        <Touchable
          onPress={openReview}
          style={[styles.identity, { flexBasis: MIN_IDENTITY_WIDTH * fontScale }]}
        >
          <ApplicantIdentity resume={resume} />
        </Touchable>
        {/* The key keeps a pending change from following a recycled row. */}
        <StatusControl key={applicationId} applicant={applicant} />
      </Row>
      <Touchable onPress={openReview} style={styles.documents}>
        <Icon name={resume ? 'document-text-outline' : 'calendar-outline'} size={15} color="muted" />
        <Text variant="caption" color="muted" style={styles.documentsText}>
          {resume ? `${documents} · ${date}` : date}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  identity: { flexGrow: 1, flexShrink: 1 },
  documents: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: 56,
  },
  documentsText: { flex: 1 },
});
