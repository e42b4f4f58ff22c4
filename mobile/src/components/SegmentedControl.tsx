import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<T> {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="label" color={isSelected ? 'text' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = 3;

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, padding: TRACK_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.field - TRACK_INSET,
  },
  selectedSegment: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
