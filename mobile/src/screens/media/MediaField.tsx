import {
  buildKeyPrefix,
  MAX_MEDIA_MEGABYTES,
  MAX_VIDEO_DURATION_SEC,
  type MediaKind,
  type MediaOwner,
} from '@engawa/core';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldFrame, type FieldFrameProps } from '../../components/FieldFrame';
import { Row } from '../../components/Row';
import { startUpload } from '../../data/media/startUpload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useServices } from '../../services/useServices';
import { removeUpload, useUploadStore } from '../../stores/uploadStore';
import { RADIUS } from '../../theme/tokens';
import { AddMediaTile } from './AddMediaTile';
import { MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';
import { UploadTile } from './UploadTile';
import { useMediaPicker } from './useMediaPicker';

const PREVIEW_SHAPES = StyleSheet.create({
  square: { width: 88, height: 88, borderRadius: RADIUS.card },
  circle: { width: 88, height: 88, borderRadius: RADIUS.pill },
  portrait: { width: 84, height: 112, borderRadius: RADIUS.field },
  wide: { width: 144, height: 81, borderRadius: RADIUS.field },
});

interface MediaFieldProps extends Omit<FieldFrameProps, 'errorMessage'> {
  kind: MediaKind;
  owner: MediaOwner;
  storageKey: string | null;
  /** The previous file stays, because the form may not be saved. The server's clean-up deletes it. */
  onChange: (storageKey: string | null) => void;
  /** Lets a form hold back its Save button until the file has arrived. */
  onUploadingChange?: (isUploading: boolean) => void;
  shape?: keyof typeof PREVIEW_SHAPES;
}

/** One photo or video of a form: pick, upload with progress, view, replace and remove. */
export function MediaField({
  kind,
  owner,
  storageKey,
  onChange,
  onUploadingChange,
  shape = kind === 'video' ? 'wide' : 'square',
  ...frameProps
}: MediaFieldProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  // Equal on every visit, so that the field shows its upload again after the user has left and returned.
  const scope = buildKeyPrefix(owner) + frameProps.label;
  const upload = useUploadStore(({ uploads }) => uploads.find((entry) => entry.scope === scope));
  const { openPicker, isPicking, pickerSheet } = useMediaPicker({
    kinds: [kind],
    onPick: (file) => startUpload(services, { scope, owner, file, attachFile: (newKey) => onChange(newKey) }),
  });

  const isUploading = isPicking || upload?.error === null;
  const reportUploading = useEffectEvent((value: boolean) => onUploadingChange?.(value));
  useEffect(() => reportUploading(isUploading), [isUploading]);

  const limitHint = t('media.videoHint', {
    seconds: MAX_VIDEO_DURATION_SEC,
    megabytes: MAX_MEDIA_MEGABYTES.video,
  });
  const pickProps = { isLoading: isPicking, isDisabled: !isOnline, onPress: openPicker };

  return (
    <FieldFrame
      {...frameProps}
      hint={
        isOnline ? (frameProps.hint ?? (kind === 'video' ? limitHint : undefined)) : t('media.offlineHint')
      }
      errorMessage={upload?.error ? getErrorMessage(upload.error) : undefined}
    >
      <Row gap="lg">
        <View style={[styles.preview, PREVIEW_SHAPES[shape]]}>
          {upload && <UploadTile upload={upload} />}
          {!upload && storageKey !== null && (
            <MediaTile
              item={{ kind, storageKey }}
              label={frameProps.label}
              onPress={() => setIsViewerOpen(true)}
            />
          )}
          {!upload && storageKey === null && (
            <AddMediaTile
              {...pickProps}
              label={t('media.addField', { label: frameProps.label })}
              borderRadius={PREVIEW_SHAPES[shape].borderRadius}
            />
          )}
        </View>
        <Row isFlexible isWrapping gap="md">
          {!!upload?.error && (
            <Button size="medium" variant="secondary" label={t('common.retry')} onPress={upload.retry} />
          )}
          {upload && (
            <Button
              variant="text"
              label={t(upload.error ? 'media.remove' : 'common.cancel')}
              onPress={() => removeUpload(upload)}
            />
          )}
          {!upload && storageKey !== null && (
            <>
              <Button {...pickProps} size="medium" variant="secondary" label={t('media.replace')} />
              <Button variant="text" label={t('media.remove')} onPress={() => onChange(null)} />
            </>
          )}
        </Row>
      </Row>
      {pickerSheet}
      {isViewerOpen && storageKey !== null && (
        <MediaViewer storageKeys={[storageKey]} onClose={() => setIsViewerOpen(false)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ preview: { overflow: 'hidden' } });
