import { z } from 'zod';
import { createDeviceStore } from './createPersistedStore';

/** The token that the server holds for this device. It outlives a logout until the server has dropped it. */
export const usePushTokenStore = createDeviceStore({
  name: 'pushToken',
  schema: z.object({ token: z.string().nullable() }),
  initialState: { token: null },
});
