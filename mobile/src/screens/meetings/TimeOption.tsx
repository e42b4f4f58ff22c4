import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDateFormat } from '../../i18n/useDateFormat';
import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';

interface TimeOptionProps {
  time: number;
  hasClash?: boolean;
  isSelected?: boolean;
  /** Without it the time is only shown. */
  onSelect?: () => void;
}

export function TimeOption({
  time,
  hasClash = false,
  isSelected = false,
  onSelect,
}: TimeOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAs } = useDateFormat();
  const content = (
    <>
      <Row isFlexible isWrapping gap="xs" justify="space-between">
        <Text variant="label" color={isSelected ? 'accent' : 'text'}>
          {formatAs(time, 'dateTime')}
        </Text>
        {hasClash && <Tag tone="warning" label={t('meetings.clashes')} />}
      </Row>
      {isSelected && <Icon name="checkmark-circle" size={20} color="accent" />}
    </>
  );
  if (!onSelect) return <View style={[styles.option, styles.readOnly]}>{content}</View>;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.tile,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tones.accent.background },
  readOnly: { borderColor: colors.surface, backgroundColor: colors.surface },
}));
