import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { type GlyphName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  trailingIcon?: GlyphName;
  /** Adds a clear button, which replaces `trailingIcon`. */
  onClear?: () => void;
}

export function Chip({ label, onPress, isSelected, trailingIcon, onClear }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, isSelected && styles.selectedPill]} />
      <Touchable
        aria-label={label}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress()}
        style={[styles.target, styles.content, onClear && styles.contentBeforeClear]}
      >
        <Text variant="label" color={color}>
          {label}
        </Text>
        {trailingIcon && !onClear && <InlineIcon name={trailingIcon} size={15} color={color} />}
      </Touchable>
      {onClear && (
        <Touchable
          aria-label={t('common.clearFilter', { label })}
          onPress={() => onClear()}
          style={[styles.target, styles.clear]}
        >
          <InlineIcon name="close" size={15} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: { flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%' },
  // The visible pill is 36 high inside a touch target of 44.
  pill: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderColor: colors.border,
    // Round on one line, and a rounded box when a long label wraps.
    borderRadius: 18,
  },
  selectedPill: { borderColor: colors.accent, backgroundColor: colors.tones.accent.background },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flexShrink: 1, gap: SPACING.xs, paddingHorizontal: 13, paddingVertical: SPACING.md },
  contentBeforeClear: { paddingRight: 0 },
  clear: { marginLeft: -10 },
}));
