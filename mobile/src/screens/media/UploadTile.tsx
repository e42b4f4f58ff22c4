import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { removeUpload, type Upload } from '../../stores/uploadStore';
import { DARK_COLORS } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/tokens';
import { MediaThumbnail } from './MediaThumbnail';

/** Fills its parent with a file that is uploading or has failed. A tap offers Cancel, or Retry and Remove. */
export function UploadTile({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasFailed = upload.error !== null;
  const percentage = Math.round(upload.progress * 100);
  const status = hasFailed ? t('media.upload.failedLabel') : t('media.upload.progress', { percentage });

  const retryAction = { icon: 'refresh', label: t('common.retry'), onPress: upload.retry } as const;
  const removeAction = {
    icon: 'trash-outline',
    label: t(hasFailed ? 'media.remove' : 'media.upload.cancel'),
    onPress: () => removeUpload(upload),
    isDestructive: true,
  } as const;

  return (
    <>
      <Touchable aria-label={status} onPress={() => setIsSheetOpen(true)} style={StyleSheet.absoluteFill}>
        <MediaThumbnail kind={upload.file.kind} url={upload.file.uri} hasPlayIcon={false} />
        <View style={styles.overlay}>
          {hasFailed && <Icon name="alert-circle" size={22} color={DARK_COLORS.onBrand} />}
          <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.3} style={styles.status}>
            {hasFailed ? t('media.upload.failed') : `${percentage}%`}
          </Text>
          {!hasFailed && (
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${percentage}%` }]} />
            </View>
          )}
        </View>
      </Touchable>
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={status}
        actions={hasFailed ? [retryAction, removeAction] : [removeAction]}
      />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: DARK_COLORS.backdrop,
  },
  status: { color: colors.onBrand },
  track: { width: '60%', height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.control },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.onBrand },
}));
