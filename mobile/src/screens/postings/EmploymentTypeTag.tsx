import type { EmploymentType } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';

export function EmploymentTypeTag({ employmentType }: { employmentType: EmploymentType }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone="accent" label={t(`catalog.employmentType.${employmentType}`)} />;
}
