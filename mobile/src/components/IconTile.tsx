import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TextColorName } from '../theme/colors';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS } from '../theme/tokens';
import { Icon, type GlyphName } from './Icon';

interface IconTileProps {
  icon: GlyphName;
  color?: TextColorName;
}

export function IconTile({ icon, color = 'accent' }: IconTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
}));
