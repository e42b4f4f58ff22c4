import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RemoteImage } from '../../components/RemoteImage';
import { Spinner } from '../../components/Spinner';
import { useMediaUrlQuery } from '../../data/media/useMediaUrl';
import { LIGHT_COLORS } from '../../theme/colors';
import { MediaFailure } from './MediaFailure';

const MAX_SCALE = 5;

interface ZoomableImageProps {
  storageKey: string;
  label: string;
  /** The size that the whole image is fitted into. */
  bounds: { width: number; height: number };
}

/** A pinch magnifies the area between the fingers until they are lifted. */
export function ZoomableImage({ storageKey, label, bounds }: ZoomableImageProps): ReactElement {
  const { data: url, dataUpdatedAt, error, refetch } = useMediaUrlQuery(storageKey);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const width = Math.min(bounds.width, bounds.height * (aspectRatio ?? 1));
  const height = width / (aspectRatio ?? 1);

  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));
  const pinch = Gesture.Pinch()
    .onStart((event) => origin.set([event.focalX, event.focalY, 0]))
    .onUpdate((event) => scale.set(Math.min(Math.max(event.scale, 1), MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));

  if (url === undefined) return error ? <MediaFailure error={error} onRetry={refetch} /> : <Spinner />;
  return (
    <GestureDetector gesture={pinch}>
      <Animated.View style={[styles.frame, { width, height }, zoomStyle]}>
        <RemoteImage
          // A retry can return the same URL, which RemoteImage would not load again.
          key={dataUpdatedAt}
          url={url}
          accessibilityLabel={label}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          fallback={<MediaFailure onRetry={refetch} />}
          style={[StyleSheet.absoluteFill, aspectRatio !== null && styles.loadedImage]}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', justifyContent: 'center' },
  // A transparent PNG is shown on white.
  loadedImage: { backgroundColor: LIGHT_COLORS.background },
});
