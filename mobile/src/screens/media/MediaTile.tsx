import type { MediaItem } from '@engawa/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useMediaUrl } from '../../data/media/useMediaUrl';
import { MediaThumbnail } from './MediaThumbnail';

interface MediaTileProps {
  item: Pick<MediaItem, 'kind' | 'storageKey'>;
  label: string;
  onPress: () => void;
}

export function MediaTile({ item, label, onPress }: MediaTileProps): ReactElement {
  const url = useMediaUrl(item.storageKey);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={StyleSheet.absoluteFill}>
      <MediaThumbnail kind={item.kind} url={url} />
    </Touchable>
  );
}
