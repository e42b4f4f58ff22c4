import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { SettingsRows } from './SettingsRows';

export function MyPageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen variant="tab" title={t('navigation.myPage')}>
      <SettingsRows />
    </Screen>
  );
}
