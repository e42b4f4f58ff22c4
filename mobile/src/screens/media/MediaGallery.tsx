import type { MediaItem } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaGrid } from './MediaGrid';
import { MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';

/** A read-only grid without a heading. A tap opens the viewer. */
export function MediaGallery({ media }: { media: readonly MediaItem[] }): ReactElement {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <>
      <MediaGrid>
        {media.map((item, index) => (
          <MediaTile
            key={item.id}
            item={item}
            label={t(`media.itemLabel.${item.kind}`, { position: index + 1 })}
            onPress={() => setViewerIndex(index)}
          />
        ))}
      </MediaGrid>
      {viewerIndex !== null && (
        <MediaViewer
          storageKeys={media.map((item) => item.storageKey)}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}
