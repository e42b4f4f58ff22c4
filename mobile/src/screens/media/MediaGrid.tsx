import { chunk, range } from 'es-toolkit';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { RADIUS } from '../../theme/tokens';

const COLUMN_COUNT = 4;

/** Gives each child a square cell to fill. */
export function MediaGrid({ children }: { children: ReactNode }): ReactElement {
  const rows = chunk(Children.toArray(children).filter(isValidElement), COLUMN_COUNT);
  return (
    <Column gap="sm">
      {rows.map((tiles, rowIndex) => (
        <Row key={rowIndex} gap="sm">
          {range(COLUMN_COUNT).map((columnIndex) => (
            <View key={tiles[columnIndex]?.key ?? columnIndex} style={styles.cell}>
              {tiles[columnIndex]}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, aspectRatio: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
});
