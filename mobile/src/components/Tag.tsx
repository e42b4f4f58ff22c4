import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ToneName } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { type GlyphName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Row } from './Row';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: ToneName;
  icon?: GlyphName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const colors = useColors();
  return (
    // The outer row keeps the tag at its content width inside a column, without overriding alignSelf.
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.tag, { backgroundColor: colors.tones[tone].background }]}>
        {icon && <InlineIcon name={icon} size={13} color={tone} />}
        <Text variant="label" color={tone} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tag,
  },
  label: { fontSize: 12, lineHeight: 16 },
});
