import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, type FlexLayoutProps } from './Column';

export function Row({ align = 'center', style, ...layoutProps }: FlexLayoutProps): ReactElement {
  return <Column {...layoutProps} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
