import { act } from '@testing-library/react-native';
import { create } from 'zustand';

export const useNetInfo = create(() => ({ isConnected: true, isInternetReachable: true }));

export function resetNetInfo() {
  useNetInfo.setState(useNetInfo.getInitialState());
}

/** Switches the device's network off or on, as airplane mode does. */
export function setIsOnline(isOnline: boolean) {
  act(() => useNetInfo.setState({ isConnected: isOnline, isInternetReachable: isOnline }));
}

export default {
  fetch: () => Promise.resolve(useNetInfo.getState()),
  addEventListener(listener: (state: object) => void) {
    listener(useNetInfo.getState());
    return useNetInfo.subscribe(listener);
  },
};
