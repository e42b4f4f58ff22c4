import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Column } from './Column';
import type { GlyphName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Beside the title. */
  detail?: string;
  /** Below the title. */
  description?: string;
  action?: { label: string; onPress: () => void; icon?: GlyphName };
  children?: ReactNode;
}

export function Section({ title, detail, description, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="md" style={styles.section}>
      <Column gap="xs">
        <Row isWrapping style={styles.titleRow}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
          {action && <Button {...action} variant="text" style={styles.action} />}
        </Row>
        {!!description && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  titleRow: { columnGap: SPACING.md, rowGap: SPACING.xs },
  title: { flexGrow: 1 },
  // Keeps the heading row at the height of its text although the touch target is 44.
  action: { marginVertical: -10 },
});
