import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { SPACING } from '../theme/tokens';

/** Wraps chips. Their touch targets already supply the gap between lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row isWrapping style={styles.group}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { columnGap: SPACING.sm, marginVertical: -SPACING.xs } });
