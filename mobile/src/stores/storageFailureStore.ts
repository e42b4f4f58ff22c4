import AsyncStorage from '@react-native-async-storage/async-storage';
import { omit } from 'es-toolkit/object';
import { create } from 'zustand';

/** The values, by storage key, that exist only in memory because their latest write failed. */
export const useStorageFailureStore = create<{ unsavedItems: Record<string, string> }>(() => ({
  unsavedItems: {},
}));

/** Never rejects. AsyncStorage settles writes in order, so the latest value of `key` decides. */
export async function writeStorageItem(key: string, value: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, value);
    useStorageFailureStore.setState(({ unsavedItems }) => ({ unsavedItems: omit(unsavedItems, [key]) }));
  } catch {
    useStorageFailureStore.setState(({ unsavedItems }) => ({
      unsavedItems: { ...unsavedItems, [key]: value },
    }));
  }
}

export function retryStorageWrites(): void {
  for (const [key, value] of Object.entries(useStorageFailureStore.getState().unsavedItems)) {
    void writeStorageItem(key, value);
  }
}
