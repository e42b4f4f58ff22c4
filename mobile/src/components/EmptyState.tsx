import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ILLUSTRATION_COLORS, type PatternName, type ToneName } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Button } from './Button';
import { Column } from './Column';
import { Icon, type GlyphName } from './Icon';
import { Pattern } from './Pattern';
import { Text } from './Text';

const TONE_PATTERNS: Record<ToneName, PatternName> = {
  neutral: 'ichimatsu',
  accent: 'seigaiha',
  success: 'shippo',
  warning: 'shippo',
  offer: 'uroko',
  danger: 'uroko',
};

/** At normal text size. Most messages then fill two similar lines instead of leaving one word on the last. */
const MAX_MESSAGE_WIDTH = 272;

interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  message?: string;
  tone?: ToneName;
  action?: { label: string; onPress: () => void; icon?: GlyphName; variant?: 'primary' | 'secondary' };
}

export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <View style={styles.picture}>
        <Pattern name={TONE_PATTERNS[tone]} color={ILLUSTRATION_COLORS[tone]} />
        <Icon name={icon} size={38} color={colors.onBrand} />
      </View>
      <Column gap="xs" align="center">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center" style={{ maxWidth: MAX_MESSAGE_WIDTH * fontScale }}>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button variant="secondary" size="medium" {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  picture: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  action: { maxWidth: '100%', paddingHorizontal: 20 },
});
