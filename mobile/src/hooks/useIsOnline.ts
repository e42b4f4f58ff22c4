import { useNetInfo } from '@react-native-community/netinfo';

/** NetInfo reports `isConnected: null` until its first reading, which counts as online. */
export function useIsOnline(): boolean {
  return useNetInfo().isConnected !== false;
}
