import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';

/** Expects a parent with the screen margin of 16, which it cancels to scroll from edge to edge. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
