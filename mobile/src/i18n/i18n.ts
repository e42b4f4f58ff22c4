// Hermes has no Intl.PluralRules, which i18next needs for keys with a count.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { ja } from './ja';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: 'en',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
