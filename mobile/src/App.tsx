import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackHost } from './components/FeedbackHost';
import { SessionProvider } from './data/auth/SessionProvider';
import { CrashBoundary } from './data/CrashBoundary';
import { createPersistOptions, createQueryClient } from './data/queryCache';
import { useConnectivitySync } from './data/useConnectivitySync';
import { useLanguageSync } from './i18n/useLanguageSync';
import { NavigationRoot } from './navigation/NavigationRoot';
import type { Services } from './services/Services';
import { ServicesContext } from './services/useServices';
import { hydrateStores } from './stores/createPersistedStore';
import { useSessionStore } from './stores/sessionStore';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  useLanguageSync();

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
              <ThemeProvider>
                <CrashBoundary>
                  <RestoredApp />
                </CrashBoundary>
              </ThemeProvider>
            </PersistQueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Waits for what the device has saved, and for nothing on the network. */
function RestoredApp(): ReactElement | null {
  const isRestoringCache = useIsRestoring();
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);
  const [areStoresHydrated, setAreStoresHydrated] = useState(false);
  const logoutCount = useSessionStore((state) => state.logoutCount);
  useConnectivitySync();

  useEffect(() => {
    void hydrateStores().then(() => setAreStoresHydrated(true));
  }, []);

  if (isRestoringCache || !areStoresHydrated || !(isFontLoaded || fontError)) return null;
  return (
    <>
      <SessionProvider key={logoutCount}>
        <NavigationRoot />
      </SessionProvider>
      <FeedbackHost />
    </>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
