import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo, useState } from 'react';
import { useSession } from '../data/auth/useSession';
import { SessionLoadingScreen } from '../screens/auth/SessionLoadingScreen';
import { useDraftAutosave } from '../data/drafts/useDraftAutosave';
import { SignUpSheet } from '../screens/auth/SignUpSheet';
import { MatchCelebration } from '../screens/interests/MatchCelebration';
import { NotificationHost } from '../screens/notifications/NotificationHost';
import { useSessionStore } from '../stores/sessionStore';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { buildLinking } from './buildLinking';
import { INITIAL_ROUTE_NAMES } from './homeRoutes';
import { RootStack } from './RootStack';

export function NavigationRoot(): ReactElement {
  const { status } = useSession();
  const theme = useNavigationTheme();
  useDraftAutosave();
  const linking = useMemo(() => buildLinking(status), [status]);
  // After a logout, the link that launched the app must not open again.
  const hasLoggedOut = useSessionStore((state) => state.logoutCount > 0);
  const initialState = hasLoggedOut ? { routes: [{ name: INITIAL_ROUTE_NAMES[status] }] } : undefined;
  // A login in progress passes through `loading` too, and must not unmount the navigator.
  const [hasLaunched, setHasLaunched] = useState(false);
  if (!hasLaunched && status !== 'loading') setHasLaunched(true);

  if (!hasLaunched) return <SessionLoadingScreen />;
  return (
    <BottomSheetModalProvider>
      <StatusBar style="auto" />
      <NavigationContainer theme={theme} linking={linking} initialState={initialState}>
        <RootStack />
        <SignUpSheet />
        <MatchCelebration />
        <NotificationHost />
      </NavigationContainer>
    </BottomSheetModalProvider>
  );
}
