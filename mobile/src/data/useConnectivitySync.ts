import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/useServices';

/** Passes the network and foreground state on to Firestore and the query cache. */
export function useConnectivitySync(): void {
  const { firestore } = useServices().backend;

  useEffect(() => {
    let wasOnline = onlineManager.isOnline();
    return NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false;
      // Left alone, Firestore notices a restored connection only after a backoff of up to a minute.
      if (!isOnline) void disableNetwork(firestore);
      // NetInfo also reports a switch from Wi-Fi to mobile data. `enableNetwork` on an enabled client with a
      // pending write opens a second stream, and the SDK then fails an assertion and stops for good.
      else if (!wasOnline) void enableNetwork(firestore);
      wasOnline = isOnline;
      onlineManager.setOnline(isOnline);
    });
  }, [firestore]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
