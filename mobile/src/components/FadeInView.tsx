import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../theme/tokens';

const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: TRANSITION_DURATION_MS,
  animationTimingFunction: 'ease-out',
} as const;

/** Fades in when it mounts, unless Reduce Motion is on. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View {...viewProps} style={[style, !isMotionReduced && FADE_IN]} />;
}
