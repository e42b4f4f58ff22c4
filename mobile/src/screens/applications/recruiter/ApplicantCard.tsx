import type { Applicant } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { ApplicantIdentity } from '../ApplicantIdentity';
import { StatusControl } from './StatusControl';

export function ApplicantCard({ applicant }: { applicant: Applicant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        <Touchable onPress={openReview} style={styles.identity}>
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
  // The status wraps below the name instead of narrowing it past this basis.
  identity: { flexGrow: 1, flexBasis: 135 },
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
