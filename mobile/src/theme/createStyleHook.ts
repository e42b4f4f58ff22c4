import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import type { ThemeColors } from './colors';
import { useColors } from './useColors';

/** Returns a `useStyles` hook. `buildStyles` runs once for each colour scheme. */
export function createStyleHook<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: ThemeColors) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const getStyles = memoize((colors: ThemeColors) => StyleSheet.create<T>(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
