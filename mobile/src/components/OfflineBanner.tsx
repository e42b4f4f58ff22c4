import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { SPACING } from '../theme/tokens';
import { FadeInView } from './FadeInView';
import { Notice } from './Notice';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <FadeInView style={styles.banner}>
      <Notice tone="warning" icon="cloud-offline-outline" message={t('common.offlineBanner')} />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
