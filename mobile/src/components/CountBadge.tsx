import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, TYPOGRAPHY } from '../theme/tokens';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;
const VERTICAL_PADDING = 3;

interface CountBadgeProps {
  count: number;
  label?: string;
}

export function CountBadge({ count, label }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  if (count <= 0) return null;
  const height = TYPOGRAPHY.micro.lineHeight * fontScale + 2 * VERTICAL_PADDING;
  return (
    <View style={[styles.badge, { minWidth: height }]}>
      <Text variant="micro" weight="bold" color="onAccent" aria-label={label}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
