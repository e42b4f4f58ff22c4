import { ROLES } from '@engawa/core';
import { z } from 'zod';
import { createDeviceStore } from './createPersistedStore';

/** Mirrors Firebase Auth, which asks the network before it reports a saved login. A launch must not wait. */
export const useSessionStore = createDeviceStore({
  name: 'session',
  schema: z.object({
    userId: z.string().nullable(),
    /** The role claim of the current ID token. */
    claimedRole: z.enum(ROLES).nullable(),
    /** Counts from each launch. It keys the navigation tree, so that no screen outlives its account. */
    logoutCount: z.int().transform(() => 0),
  }),
  initialState: { userId: null, claimedRole: null, logoutCount: 0 },
});
