import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { SPACING } from '../../theme/tokens';

/** Holds a tab's segmented control, and any notice, in place above its list. */
export function SegmentBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="md" style={styles.bar}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
