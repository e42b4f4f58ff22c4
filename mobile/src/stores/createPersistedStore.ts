import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { writeStorageItem } from './storageFailureStore';

interface PersistedStoreOptions<State> {
  name: string;
  /** Validates what is read back. A corrupt value gives `initialState`. */
  schema: z.ZodType<State>;
  initialState: State;
}

const hydrators: (() => Promise<void> | void)[] = [];
const accountResetters: (() => void)[] = [];

const storage = createJSONStorage(() => ({
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: writeStorageItem,
}));

/** A store that survives a restart and a logout. It holds data only; its actions are functions beside it. */
export function createDeviceStore<State extends object>({
  name,
  schema,
  initialState,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>()(
    persist(() => initialState, {
      name: `engawa.${name}`,
      storage,
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
    }),
  );
  hydrators.push(() => useStore.persist.rehydrate());
  return useStore;
}

/** A device store that `resetAccountStores` empties. */
export function createAccountStore<State extends object>(
  options: PersistedStoreOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const useStore = createDeviceStore(options);
  registerAccountReset(() => useStore.setState(options.initialState, true));
  return useStore;
}

/** For account state that is held in memory only. */
export function registerAccountReset(resetState: () => void): void {
  accountResetters.push(resetState);
}

export function resetAccountStores(): void {
  accountResetters.forEach((resetState) => resetState());
}

/** Screens render only after this, so they never see a store before its saved state. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(hydrators.map(async (hydrateStore) => hydrateStore()));
}
