import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

interface DateTileProps {
  weekday: string;
  day: string | number;
}

export function DateTile({ weekday, day }: DateTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="micro" weight="bold" color="accent" style={styles.weekday}>
        {weekday}
      </Text>
      <Text variant="heading" color="accent">
        {day}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    minWidth: 42,
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tones.accent.background,
  },
  weekday: { textTransform: 'uppercase' },
}));
