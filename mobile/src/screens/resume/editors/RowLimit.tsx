import { MAX_RESUME_ROW_COUNT } from '@engawa/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { Text } from '../../../components/Text';

/** From this many rows on, the limit is shown. */
const NOTE_ROW_COUNT = 20;

/** Shows `children`, the controls that add a row, until the section is full. */
export function RowLimit({ rowCount, children }: { rowCount: number; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {rowCount < MAX_RESUME_ROW_COUNT && children}
      {rowCount >= NOTE_ROW_COUNT && (
        <Text variant="caption" color="muted" align="center">
          {t('resume.rows.limit', { limit: MAX_RESUME_ROW_COUNT })}
        </Text>
      )}
    </Column>
  );
}
