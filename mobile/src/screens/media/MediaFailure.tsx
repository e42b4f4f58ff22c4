import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { SPACING } from '../../theme/tokens';

interface MediaFailureProps {
  /** Omitted when the file itself failed to load, which has no typed reason. */
  error?: unknown;
  onRetry: () => unknown;
}

export function MediaFailure({ error, onRetry }: MediaFailureProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Column align="center" gap="md" style={styles.container}>
      <Text align="center">{error ? getErrorMessage(error) : t('media.loadFailed')}</Text>
      <Button variant="secondary" size="medium" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: SPACING.lg } });
