import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ToneName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { type GlyphName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** At normal text size. The action wraps below a message that would otherwise be narrower. */
const MIN_CONTENT_WIDTH = 190;

interface NoticeProps {
  tone: ToneName;
  message: string;
  icon?: GlyphName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, message, icon, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping style={[styles.notice, { backgroundColor: colors.tones[tone].background }]}>
      <Row gap="sm" align="flex-start" style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        {icon && <InlineIcon name={icon} size={18} lineHeight={TYPOGRAPHY.label.lineHeight} color={tone} />}
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="label"
          weight="regular"
          color={tone}
        >
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" weight="bold" color={tone} align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { columnGap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.field },
  content: { flexGrow: 1, flexShrink: 1 },
  // The touch target extends into the notice's padding.
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginLeft: 'auto',
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
});
