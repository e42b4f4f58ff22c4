import type { ApplicationOverview } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../i18n/useDateFormat';

export function ApplicationDates({ application }: { application: ApplicationOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  const { status, createdAt, updatedAt } = application;
  return (
    <Text variant="caption" color="muted">
      {t('applications.appliedOn', { date: formatAs(createdAt, 'shortDate') })}
      {status !== 'submitted' &&
        ` · ${t('applications.updatedOn', { date: formatAs(updatedAt, 'shortDate') })}`}
    </Text>
  );
}
