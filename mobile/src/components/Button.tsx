import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { TextColorName } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { type GlyphName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'medium';
  icon?: GlyphName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, TextColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  text: 'accent',
  danger: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const hasContainer = variant !== 'text';
  const color = isDisabled ? 'muted' : CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        hasContainer && styles[size],
        styles[variant],
        hasContainer && isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? <Spinner color={color} /> : icon && <InlineIcon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} align="center" style={hasContainer && styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  large: { minHeight: 52, paddingHorizontal: SPACING.lg },
  medium: { paddingHorizontal: SPACING.lg },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  text: { gap: 6 },
  danger: { backgroundColor: colors.tones.danger.background },
  disabled: { borderColor: colors.surface, backgroundColor: colors.surface },
  label: { fontSize: 16, lineHeight: 22 },
}));
