import type { ReactElement, ReactNode } from 'react';
import { createStyleHook } from '../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Column } from './Column';
import { Icon, type GlyphName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  icon?: GlyphName;
  trailing?: ReactNode;
  role?: keyof typeof INDICATOR_ICONS;
  variant?: 'outlined' | 'plain';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  title,
  subtitle,
  icon,
  trailing,
  role = 'radio',
  variant = 'outlined',
  isSelected,
  isDisabled = false,
  onPress,
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.row,
        variant === 'outlined' && [styles.outlined, isSelected && styles.selected],
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <IconTile icon={icon} />}
      <Column isFlexible>
        <Text weight="medium" color={isSelected ? 'accent' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      <Icon
        name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
        size={22}
        color={isSelected ? 'accent' : colors.control}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  outlined: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tones.accent.background },
  disabled: { opacity: 0.45 },
}));
