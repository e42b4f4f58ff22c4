import { range } from 'es-toolkit/math';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ILLUSTRATION_COLORS } from '../../theme/colors';

const PARTICLE_COUNT = 42;
const DURATION_MS = 1_900;
const DISTANCES = [210, 340, 270];
const FALL_DISTANCE = 60;
const { warning, offer, success, accent } = ILLUSTRATION_COLORS;
const PARTICLE_COLORS = [warning, offer, success, accent];

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }): ReactElement {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = DISTANCES[index % DISTANCES.length] ?? 0;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.9, 1], [1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() + FALL_DISTANCE * progress.get() ** 6 },
      { rotate: `${angle + Math.PI * progress.get()}rad` },
    ],
  }));
  const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length];
  return <Animated.View style={[styles.particle, { backgroundColor }, motionStyle]} />;
}

/** Bursts once from the centre of its parent. With Reduce Motion it jumps to its end, which is invisible. */
export function ConfettiBurst(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) })),
    [progress],
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
      {range(PARTICLE_COUNT).map((index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center' },
  particle: {
    position: 'absolute',
    width: 14,
    height: 9,
    borderTopLeftRadius: 9,
    borderBottomRightRadius: 9,
  },
});
