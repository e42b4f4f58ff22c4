import { buildLegalPageUrl, type LegalPageName } from '@engawa/core';
import { openURL } from 'expo-linking';
import { useAction } from '../../data/useAction';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/useServices';

/** Returns a function that opens a page in the browser, in the app's language. */
export function useOpenLegalPage(): (pageName: LegalPageName) => void {
  const { webUrl } = useServices().config;
  const language = useLanguage();
  return useAction((pageName: LegalPageName) => openURL(buildLegalPageUrl(webUrl, pageName, language))).run;
}
