import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { useLanguage } from '../../i18n/useLanguage';
import { selectLanguage } from '../../stores/languageStore';

export function LanguageButton(): ReactElement {
  const otherLanguage = useLanguage() === 'ja' ? 'en' : 'ja';
  return (
    <Button
      variant="text"
      icon="globe-outline"
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => selectLanguage(otherLanguage)}
    />
  );
}
