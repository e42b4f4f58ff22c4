import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the card one accessible element, so other controls belong beside it, not inside it. */
  onPress?: () => void;
  label?: string;
  variant?: 'outlined' | 'surface' | 'accent';
  /** Adds padding of 16 and a gap of 12 between children. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  label,
  variant = 'outlined',
  isPadded = true,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], isPadded && styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  surface: { backgroundColor: colors.surface },
  accent: { backgroundColor: colors.tones.accent.background },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
