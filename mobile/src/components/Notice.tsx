import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ToneName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon, type GlyphName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: ToneName;
  message: string;
  icon?: GlyphName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, message, icon, action }: NoticeProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="sm" style={[styles.notice, { backgroundColor: colors.tones[tone].background }]}>
      {icon && <Icon name={icon} size={18} color={tone} />}
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="label"
        weight="regular"
        color={tone}
        style={styles.message}
      >
        {message}
      </Text>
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
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.field },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { minWidth: MIN_TOUCH_SIZE, maxWidth: '40%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
