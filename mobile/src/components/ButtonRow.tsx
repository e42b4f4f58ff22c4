import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Row';

/** Two buttons side by side. They stack when their labels do not fit on one line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" isWrapping>
      {Children.toArray(children).map((button, index) => (
        <View key={index} style={styles.cell}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' } });
