import {
  countMedia,
  MAX_MEDIA_COUNTS,
  MAX_MEDIA_MEGABYTES,
  MAX_VIDEO_DURATION_SEC,
  MEDIA_KINDS,
  type MediaItem,
  validateGalleryCapacity,
} from '@engawa/core';
import { sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useStudentSession } from '../../data/auth/useSession';
import { addGalleryFile, GALLERY_UPLOAD_SCOPE } from '../../data/media/galleryActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useServices } from '../../services/useServices';
import { type Upload, useUploadStore } from '../../stores/uploadStore';
import { AddMediaTile } from './AddMediaTile';
import { GalleryItemSheet } from './GalleryItemSheet';
import { MediaGrid } from './MediaGrid';
import { MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';
import { UploadTile } from './UploadTile';
import { useMediaPicker } from './useMediaPicker';

/** The listener can report an attached item before its upload has left the store. */
function selectPendingUploads(uploads: Upload[], media: readonly MediaItem[]): Upload[] {
  return uploads.filter(
    ({ id, scope }) => scope === GALLERY_UPLOAD_SCOPE && !media.some((item) => item.id === id),
  );
}

/** The Résumé tab's section, with its heading. `media` is the signed-in student's. */
export function MediaGalleryEditor({ media }: { media: readonly MediaItem[] }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { userId } = useStudentSession();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  const uploads = selectPendingUploads(useUploadStore().uploads, media);
  const failedUploads = uploads.filter(({ error }) => error !== null);
  const allItems = [...media, ...uploads.map(({ file }) => file)];
  const openKinds = MEDIA_KINDS.filter((kind) => countMedia(allItems, kind) < MAX_MEDIA_COUNTS[kind]);

  const { openPicker, isPicking, pickerSheet } = useMediaPicker({
    kinds: openKinds,
    selectionLimit: sumBy(openKinds, (kind) => MAX_MEDIA_COUNTS[kind] - countMedia(allItems, kind)),
    onPick: (file) => {
      // The earlier files of the same selection are in the store, but not yet in this render.
      const currentUploads = selectPendingUploads(useUploadStore.getState().uploads, media);
      validateGalleryCapacity([...media, ...currentUploads.map((upload) => upload.file)], file.kind);
      addGalleryFile(services, userId, file);
    },
  });

  return (
    <Section
      title={t('media.title')}
      detail={t('media.counts', {
        imageCount: countMedia(media, 'image'),
        maxImageCount: MAX_MEDIA_COUNTS.image,
        videoCount: countMedia(media, 'video'),
        maxVideoCount: MAX_MEDIA_COUNTS.video,
      })}
    >
      <MediaGrid>
        {media.map((item, index) => (
          <MediaTile
            key={item.id}
            item={item}
            label={t(`media.itemLabel.${item.kind}`, { position: index + 1 })}
            onPress={() => setSelectedItemId(item.id)}
          />
        ))}
        {uploads.map((upload) => (
          <UploadTile key={upload.id} upload={upload} />
        ))}
        {openKinds.length > 0 && (
          <AddMediaTile
            label={t('media.addTitle.any')}
            isLoading={isPicking}
            isDisabled={!isOnline}
            onPress={openPicker}
          />
        )}
      </MediaGrid>
      {failedUploads[0] && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={getErrorMessage(failedUploads[0].error)}
          action={{ label: t('common.retry'), onPress: () => failedUploads.forEach(({ retry }) => retry()) }}
        />
      )}
      <Text variant="caption" color="muted">
        {isOnline
          ? t('media.galleryHint', { seconds: MAX_VIDEO_DURATION_SEC, megabytes: MAX_MEDIA_MEGABYTES.video })
          : t('media.offlineHint')}
      </Text>
      {pickerSheet}
      <GalleryItemSheet
        media={media}
        itemId={selectedItemId}
        onView={setViewerIndex}
        onClose={() => setSelectedItemId(null)}
      />
      {viewerIndex !== null && (
        <MediaViewer
          storageKeys={media.map((item) => item.storageKey)}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Section>
  );
}
