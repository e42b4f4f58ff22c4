import type { Company } from '@engawa/core';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useCatalog } from '../../i18n/useCatalog';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/tokens';

export function CompanyStatistics({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
    <View style={styles.panel}>
      {statistics.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.cell, index > 0 && styles.dividedCell]}>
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
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  cell: { flexGrow: 1, minWidth: '33%', paddingHorizontal: SPACING.xs },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
