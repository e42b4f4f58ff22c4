import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo, useState } from 'react';
import { useSession } from '../data/auth/useSession';
import { SignUpSheet } from '../screens/auth/SignUpSheet';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { buildLinking } from './buildLinking';
import { RootStack } from './RootStack';

export function NavigationRoot(): ReactElement | null {
  const { status } = useSession();
  const theme = useNavigationTheme();
  const linking = useMemo(() => buildLinking(status), [status]);
  // A login in progress passes through `loading` too, and must not unmount the navigator.
  const [hasLaunched, setHasLaunched] = useState(false);
  if (!hasLaunched && status !== 'loading') setHasLaunched(true);

  if (!hasLaunched) return null;
  return (
    <BottomSheetModalProvider>
      <StatusBar style="auto" />
      <NavigationContainer theme={theme} linking={linking}>
        <RootStack />
        <SignUpSheet />
      </NavigationContainer>
    </BottomSheetModalProvider>
  );
}
