import { type ApplicationStatus, PIPELINE_STATUSES, type StatusCounts } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useScaledWindowWidth } from '../../../hooks/useScaledWindowWidth';
import { ILLUSTRATION_COLORS } from '../../../theme/colors';
import { createStyleHook } from '../../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../../theme/tokens';

const ENDED_STATUSES = ['rejected', 'withdrawn'] as const;

/** In a narrower scaled window the four counts do not fit on one line, and form two columns. */
const MIN_SINGLE_LINE_WIDTH = 320;

interface StatusFilterProps {
  statusCounts: StatusCounts;
  selectedStatus: ApplicationStatus | null;
  onChange: (status: ApplicationStatus | null) => void;
}

/** The count of each status. A tap on one filters the list, and a second tap clears the filter. */
export function StatusFilter({ statusCounts, selectedStatus, onChange }: StatusFilterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasTwoColumns = useScaledWindowWidth() < MIN_SINGLE_LINE_WIDTH;
  const barStatuses = PIPELINE_STATUSES.filter((status) => statusCounts[status] > 0);
  const endedStatuses = ENDED_STATUSES.filter(
    (status) => statusCounts[status] > 0 || status === selectedStatus,
  );

  function getCountLabel(status: ApplicationStatus): string {
    return `${t(`applications.stage.${status}`)} ${statusCounts[status]}`;
  }

  function toggleStatus(status: ApplicationStatus): void {
    onChange(status === selectedStatus ? null : status);
  }

  return (
    <Column gap="xs" style={styles.container}>
      <Row gap="xs">
        {barStatuses.map((status) => (
          <View key={status} style={[styles.segment, styles[status], { flexGrow: statusCounts[status] }]} />
        ))}
        {barStatuses.length === 0 && <View style={styles.segment} />}
      </Row>
      <Row isWrapping justify="space-between" style={styles.counts}>
        {PIPELINE_STATUSES.map((status) => (
          <Touchable
            key={status}
            aria-label={getCountLabel(status)}
            accessibilityState={{ selected: status === selectedStatus }}
            onPress={() => toggleStatus(status)}
            style={[
              styles.count,
              hasTwoColumns && styles.halfWidth,
              status === selectedStatus && styles.selectedCount,
            ]}
          >
            <Row gap="xs">
              <Text variant="title" color={status === selectedStatus ? 'accent' : 'text'}>
                {statusCounts[status]}
              </Text>
              <View style={[styles.legendDot, styles[status]]} />
            </Row>
            <Text variant="caption" color={status === selectedStatus ? 'accent' : 'muted'}>
              {t(`applications.stage.${status}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row gap="sm" isWrapping>
        {endedStatuses.map((status) => (
          <Chip
            key={status}
            label={getCountLabel(status)}
            isSelected={status === selectedStatus}
            onPress={() => toggleStatus(status)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The touch targets at the bottom have their own padding.
  container: { marginBottom: -SPACING.sm },
  segment: {
    flexGrow: 1,
    minWidth: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  submitted: { backgroundColor: ILLUSTRATION_COLORS.accent },
  reviewing: { backgroundColor: ILLUSTRATION_COLORS.warning },
  interview: { backgroundColor: colors.isDark ? colors.text : colors.accent },
  offer: { backgroundColor: ILLUSTRATION_COLORS.success },
  counts: { marginHorizontal: -SPACING.xs, marginTop: SPACING.xs },
  count: { minWidth: 56, padding: SPACING.xs, borderRadius: RADIUS.tile },
  halfWidth: { width: '50%' },
  legendDot: { width: 8, height: 8, marginLeft: 2, borderRadius: RADIUS.pill },
  selectedCount: { backgroundColor: colors.tones.accent.background },
}));
