import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { retryStorageWrites, useStorageFailureStore } from '../stores/storageFailureStore';
import { SPACING } from '../theme/tokens';
import { FadeInView } from './FadeInView';
import { Notice } from './Notice';

export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const hasUnsavedItems = useStorageFailureStore(({ unsavedItems }) => Object.keys(unsavedItems).length > 0);
  if (!hasUnsavedItems) return null;
  return (
    <FadeInView style={styles.banner}>
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={t('common.storageFull')}
        action={{ label: t('common.retry'), onPress: retryStorageWrites }}
      />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
