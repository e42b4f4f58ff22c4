import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useLanguageStore } from '../stores/languageStore';
import { i18n } from './i18n';

/** Applies the selected language, or else the device's. */
export function useLanguageSync(): void {
  const [{ languageCode }] = useLocales();
  const language =
    useLanguageStore((state) => state.selectedLanguage) ?? (languageCode === 'ja' ? 'ja' : 'en');
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
