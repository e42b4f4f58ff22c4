import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSnackbarClearance } from './useSnackbarClearance';

/** Controls at the bottom of a screen that has no `footer`. The snackbar stays above them. */
export function BottomBar(viewProps: Omit<ViewProps, 'onLayout'>): ReactElement {
  const [height, setHeight] = useState(0);
  useSnackbarClearance(height);
  return <View {...viewProps} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
