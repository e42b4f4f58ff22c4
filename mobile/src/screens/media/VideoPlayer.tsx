import { NavigationContext } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Spinner } from '../../components/Spinner';
import { useMediaUrlQuery } from '../../data/media/useMediaUrl';
import { DARK_COLORS } from '../../theme/colors';
import { ColorsContext } from '../../theme/useColors';
import { MediaFailure } from './MediaFailure';

interface VideoPlayerProps {
  storageKey: string;
  isAutoPlaying?: boolean;
  /** Replaces the default size, which is the parent's width at 16:9. */
  style?: StyleProp<ViewStyle>;
}

function LoadedVideo({ url, isAutoPlaying }: { url: string; isAutoPlaying: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (isAutoPlaying) player.play();
  }, [isAutoPlaying, player]);

  // A screen stays mounted under the one that covers it.
  useEffect(() => navigation?.addListener('blur', () => player.pause()), [navigation, player]);

  if (status === 'error') return <MediaFailure onRetry={() => player.replaceAsync(url)} />;
  return <VideoView aria-label={t('media.video')} player={player} playsInline style={styles.video} />;
}

export function VideoPlayer({
  storageKey,
  isAutoPlaying = false,
  style = styles.defaultSize,
}: VideoPlayerProps): ReactElement {
  const { data: url, error, refetch } = useMediaUrlQuery(storageKey);
  return (
    <ColorsContext value={DARK_COLORS}>
      <View style={[styles.container, style]}>
        {url !== undefined && <LoadedVideo url={url} isAutoPlaying={isAutoPlaying} />}
        {url === undefined && (error ? <MediaFailure error={error} onRetry={refetch} /> : <Spinner />)}
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', overflow: 'hidden', backgroundColor: DARK_COLORS.background },
  defaultSize: { width: '100%', aspectRatio: 16 / 9 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
