import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { SPACING } from '../theme/tokens';
import { EmptyState } from './EmptyState';

/** Uses no navigation, safe-area or keyboard context, because the root error boundary renders it. */
export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        tone="danger"
        icon="construct"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.restart'), icon: 'refresh', variant: 'primary', onPress: onRestart }}
      />
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
}));
