import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function ResumeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen variant="tab" title={t('navigation.resume')}>
      {null}
    </Screen>
  );
}
