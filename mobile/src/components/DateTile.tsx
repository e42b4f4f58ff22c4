import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

/** At normal text size. Tiles of every weekday are equally wide, so the rows of a list align. */
const MAX_WEEKDAY_WIDTH = 34;

interface DateTileProps {
  weekday: string;
  day: string | number;
}

export function DateTile({ weekday, day }: DateTileProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.tile, { minWidth: MAX_WEEKDAY_WIDTH * fontScale + 2 * SPACING.xs }]}>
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
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tones.accent.background,
  },
  weekday: { textTransform: 'uppercase' },
}));
