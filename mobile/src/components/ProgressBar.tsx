import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { ToneName } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, TRANSITION_DURATION_MS } from '../theme/tokens';
import { useColors } from '../theme/useColors';

const WIDTH_TRANSITION = { transitionProperty: 'width', transitionDuration: TRANSITION_DURATION_MS } as const;

interface ProgressBarProps {
  /** From 0 to 1; values outside that range are clamped. */
  progress: number;
  label: string;
  tone?: ToneName;
}

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          !isMotionReduced && WIDTH_TRANSITION,
          { width: `${percentage}%`, backgroundColor: colors.tones[tone].foreground },
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
