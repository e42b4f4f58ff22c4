import { deviceRegistrationSchema } from '@engawa/core';
import { getDevicePushTokenAsync, unregisterForNotificationsAsync } from 'expo-notifications';
import type { PushRegistrar } from './PushRegistrar';

/** Uses the device's own APNs or FCM token, so no push passes through Expo's service. */
export const expoPushRegistrar: PushRegistrar = {
  async register() {
    const devicePushToken = await getDevicePushTokenAsync();
    return deviceRegistrationSchema.parse({
      token: devicePushToken.data as unknown,
      platform: devicePushToken.type,
    });
  },
  unregister: () => unregisterForNotificationsAsync(),
};
