import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ToneName } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS } from '../theme/tokens';
import { useColors } from '../theme/useColors';

interface ProgressBarProps {
  /** From 0 to 1; values outside that range are clamped. */
  progress: number;
  label: string;
  tone?: ToneName;
}

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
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
      <View
        style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.tones[tone].foreground }]}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
