import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { DevBar, type DevBarProps } from './DevBar';

const queryClient = new QueryClient();

/** Lays the bar out above the app, where a status bar would be, so that it covers none of the app's controls. */
export function DevBarLayout({ children, ...barProps }: DevBarProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.layout}>
      <View id="dev-bar" role="toolbar" aria-label="Development tools" style={styles.bar}>
        <QueryClientProvider client={queryClient}>
          <DevBar {...barProps} />
        </QueryClientProvider>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, paddingTop: initialWindowMetrics?.insets.top, backgroundColor: '#0e0f11' },
  bar: { height: 47, flexDirection: 'row', gap: 6, paddingHorizontal: 12, paddingVertical: 7 },
});
