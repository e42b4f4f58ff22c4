import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS } from '../theme/tokens';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  label?: string;
}

export function CountBadge({ count, label }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="micro" weight="bold" color="onAccent" aria-label={label}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
