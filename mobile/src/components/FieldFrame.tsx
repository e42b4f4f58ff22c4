import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Column } from './Column';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  errorMessage?: string;
  /** Shown while there is no `errorMessage`. */
  hint?: string;
  isOptional?: boolean;
}

/** The label above a form control, and its hint, error and counter below. */
export function FieldFrame({
  label,
  errorMessage,
  hint,
  isOptional = false,
  counter,
  children,
}: FieldFrameProps & { counter?: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row isWrapping style={styles.label}>
        <Text variant="label">{label}</Text>
        {isOptional && (
          <Text variant="caption" color="muted">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children}
      {!!(errorMessage || hint || counter) && (
        <Row align="flex-start" justify="flex-end" isWrapping style={styles.details}>
          <Column style={styles.message}>
            {errorMessage ? (
              <FieldError message={errorMessage} />
            ) : (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            )}
          </Column>
          {counter}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { columnGap: SPACING.sm },
  details: { columnGap: SPACING.lg },
  message: { flexGrow: 1, flexBasis: '50%' },
});
