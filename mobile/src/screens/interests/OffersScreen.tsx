import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen variant="tab" title={t('navigation.offers')}>
      {null}
    </Screen>
  );
}
