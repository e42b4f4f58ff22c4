import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/tokens';

interface AddMediaTileProps {
  label: string;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
  borderRadius?: number;
}

/** Fills its parent. */
export function AddMediaTile({
  label,
  isLoading,
  isDisabled,
  onPress,
  borderRadius = RADIUS.field,
}: AddMediaTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, { borderRadius }]}
    >
      {isLoading ? <Spinner /> : <Icon name="add" size={26} color={isDisabled ? 'muted' : 'accent'} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.control,
  },
}));
