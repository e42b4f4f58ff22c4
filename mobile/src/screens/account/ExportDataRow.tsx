import { EXPORT_LINK_LIFETIME_HOURS } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useExportAccountData } from '../../data/account/useExportAccountData';

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation();
  const exportData = useExportAccountData();
  return (
    <ListRow
      icon="download-outline"
      title={t('account.export.title')}
      subtitle={t('account.export.subtitle', { hours: EXPORT_LINK_LIFETIME_HOURS })}
      trailing={exportData.isPending ? <Spinner /> : null}
      onPress={exportData.run}
    />
  );
}
