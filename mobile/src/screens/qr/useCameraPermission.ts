import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/useServices';

/** Asks once, and reads the permission again on each return from Settings. Null until the user has answered. */
export function useCameraPermission(): boolean | null {
  const { qrScanner } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    void qrScanner.requestPermission().then(setIsGranted);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void qrScanner.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [qrScanner]);

  return isGranted;
}
