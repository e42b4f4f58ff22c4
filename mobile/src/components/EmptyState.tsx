import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  message?: string;
  tone?: ToneName;
  action?: { label: string; onPress: () => void; icon?: GlyphName; variant?: 'primary' | 'secondary' };
}

export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <View style={styles.picture}>
        <Pattern name={TONE_PATTERNS[tone]} color={ILLUSTRATION_COLORS[tone]} />
        <Icon name={icon} size={38} color={colors.onBrand} />
      </View>
      <Column gap="xs">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center">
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
