import type { MediaKind } from '@engawa/core';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pattern } from '../../components/Pattern';
import { RemoteImage } from '../../components/RemoteImage';
import { BRAND_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/tokens';

const PREVIEW_BUFFER_SECONDS = 1;

/** A paused player, which shows the first frame without downloading the whole video. */
function VideoFrame({ url }: { url: string }): ReactElement {
  const styles = useStyles();
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.muted = true;
    newPlayer.bufferOptions = { preferredForwardBufferDuration: PREVIEW_BUFFER_SECONDS };
  });
  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="cover"
      // Android does not clip its default surface to rounded corners.
      surfaceType="textureView"
      useExoShutter={false}
      style={styles.frame}
    />
  );
}

interface MediaThumbnailProps {
  kind: MediaKind;
  /** A signed URL or a local file. Undefined while it loads. */
  url: string | undefined;
  hasPlayIcon?: boolean;
}

/** Fills its parent. Decorative: the control around it carries the accessible name. */
export function MediaThumbnail({ kind, url, hasPlayIcon = true }: MediaThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.thumbnail}>
      {kind === 'image' ? (
        <RemoteImage url={url} fallback={<Icon name="image-outline" color="muted" />} style={styles.image} />
      ) : (
        <>
          <Pattern name="seigaiha" color={BRAND_COLORS.navy} />
          {url !== undefined && <VideoFrame url={url} />}
          {hasPlayIcon && (
            <View style={styles.playIcon}>
              <Icon name="play" size={14} color={BRAND_COLORS.navy} />
            </View>
          )}
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  thumbnail: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  // A transparent PNG is shown on white in both colour schemes.
  image: { ...StyleSheet.absoluteFill, backgroundColor: LIGHT_COLORS.background },
  frame: { position: 'absolute', width: '100%', height: '100%' },
  playIcon: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onBrand,
  },
}));
