import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { SettingsRows } from './SettingsRows';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('myPage.settings')}>
      <SettingsRows />
    </Screen>
  );
}
