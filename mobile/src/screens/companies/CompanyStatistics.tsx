import type { Company } from '@engawa/core';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { useCatalog } from '../../i18n/useCatalog';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/tokens';

/** Above this, three columns do not fit a phone, so the statistics become rows. */
const MAX_COLUMN_FONT_SCALE = 1.3;

export function CompanyStatistics({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE;
  const { getPrefectureLabel } = useCatalog();
  const { foundedYear, employees, prefecture } = company;
  const statistics = compact([
    foundedYear !== null && {
      label: t('companies.detail.founded'),
      value: t('companies.detail.foundedYear', { year: foundedYear }),
    },
    employees !== null && {
      label: t('companies.detail.people'),
      value: t('companies.detail.employeeCount', { employees }),
    },
    { label: t('companies.detail.headOffice'), value: getPrefectureLabel(prefecture) },
  ]);
  return (
    <View style={[styles.panel, !isStacked && styles.columns]}>
      {statistics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={isStacked ? styles.row : [styles.column, index > 0 && styles.dividedColumn]}
        >
          <Text variant="heading" align="center">
            {value}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    rowGap: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  columns: { flexDirection: 'row' },
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  column: { flex: 1, paddingHorizontal: SPACING.xs },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
