import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/useServices';
import { usePushTokenStore } from '../../stores/pushTokenStore';
import { useSession } from '../auth/useSession';
import { callFunction } from '../callFunction';
import { useNotificationPermission } from './useNotificationPermission';

const RETRY_COUNT = 3;

async function registerDevice({ backend, pushRegistrar }: Services): Promise<void> {
  const registration = await pushRegistrar.register();
  // Stored first, because a call that times out may still have registered it.
  usePushTokenStore.setState({ token: registration.token });
  await callFunction(backend, 'registerDevice', registration);
}

async function unregisterDevice({ backend, notifier, pushRegistrar }: Services): Promise<void> {
  await notifier.clearAll();
  const { token } = usePushTokenStore.getState();
  if (token === null) return;
  // iOS stops delivering at once, offline too. Android needs the network, as the server does.
  await pushRegistrar.unregister().catch(() => undefined);
  await callFunction(backend, 'unregisterDevice', { token });
  usePushTokenStore.setState({ token: null });
}

/** Registers the device for the member who is logged in, and unregisters it however that login ends. */
export function useDeviceRegistration(): void {
  const services = useServices();
  const { status } = useSession();
  const permission = useNotificationPermission();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    mutationFn: (updateDevice: typeof registerDevice) => updateDevice(services),
    // A scope runs its mutations in order, so a slow logout cannot undo the next login's registration.
    scope: { id: 'deviceRegistration' },
    retry: RETRY_COUNT,
  });

  // isOnline is a dependency so that an attempt made offline is repeated on reconnecting.
  useEffect(() => {
    if (status === 'loading') return;
    if (status !== 'student' && status !== 'recruiter') mutate(unregisterDevice);
    else if (permission === 'granted') mutate(registerDevice);
  }, [isOnline, mutate, permission, status]);
}
