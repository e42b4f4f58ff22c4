import { type Language, LANGUAGES } from '@engawa/core';
import { z } from 'zod';
import { createDeviceStore } from './createPersistedStore';

export const useLanguageStore = createDeviceStore({
  name: 'language',
  /** Null follows the device. */
  schema: z.object({ selectedLanguage: z.enum(LANGUAGES).nullable() }),
  initialState: { selectedLanguage: null },
});

export function selectLanguage(selectedLanguage: Language | null): void {
  useLanguageStore.setState({ selectedLanguage });
}
