import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS } from '../theme/tokens';
import type { GlyphName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: GlyphName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, because a platform switch alone is lower than the minimum touch target. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  const toggle = (
    <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabledTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow icon={icon} title={title} subtitle={subtitle} trailing={toggle} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
  checkedTrack: { backgroundColor: colors.accent },
  disabledTrack: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onBrand,
  },
}));
