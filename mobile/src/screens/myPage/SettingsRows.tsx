import { type Language, LANGUAGES } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Spinner } from '../../components/Spinner';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { selectLanguage, useLanguageStore } from '../../stores/languageStore';
import { useConfirmedLogOut } from '../auth/useConfirmedLogOut';

/** The settings that both roles have. */
export function SettingsRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmLogOut, isPending: isLoggingOut } = useConfirmedLogOut();

  return (
    <ListGroup>
      <ListRow
        icon="notifications-outline"
        title={t('myPage.notifications')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <LanguageRow />
      <ListRow
        icon="shield-checkmark-outline"
        title={t('myPage.privacyAndAccount')}
        onPress={() => navigation.navigate('PrivacyAndAccount')}
      />
      <ListRow
        icon="log-out-outline"
        title={t('auth.logOut')}
        trailing={isLoggingOut ? <Spinner /> : null}
        onPress={confirmLogOut}
      />
    </ListGroup>
  );
}

function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedValue = useLanguageStore((state) => state.selectedLanguage) ?? 'device';
  const labels = { device: t('myPage.deviceLanguage'), ...LANGUAGE_NAMES };
  return (
    <>
      <ListRow
        icon="globe-outline"
        title={t('myPage.language')}
        subtitle={labels[selectedValue]}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet<Language | 'device'>
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('myPage.language')}
        options={(['device', ...LANGUAGES] as const).map((value) => ({ value, label: labels[value] }))}
        selectedValues={[selectedValue]}
        maxSelectionCount={1}
        onChange={([value]) => selectLanguage(LANGUAGES.find((language) => language === value) ?? null)}
      />
    </>
  );
}
