import type { DeviceRegistration } from '@engawa/core';

export interface PushRegistrar {
  /** Returns the token that reaches this installation. */
  register(): Promise<DeviceRegistration>;
  /** Tells the platform's push service to stop delivering. */
  unregister(): Promise<void>;
}
