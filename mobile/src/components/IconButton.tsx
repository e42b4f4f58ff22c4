import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TextColorName } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import { Icon, type GlyphName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'floating';
  color?: TextColorName;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onAccent' : 'text',
  iconSize = variant === 'plain' ? 24 : 20,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.circle, styles[variant], isDisabled && styles.disabled]}>
        <Icon name={icon} size={iconSize} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  plain: {},
  filled: { backgroundColor: colors.accent },
  floating: { backgroundColor: colors.card, boxShadow: `0 1px 4px ${colors.shadow}` },
  disabled: { opacity: 0.35 },
}));
