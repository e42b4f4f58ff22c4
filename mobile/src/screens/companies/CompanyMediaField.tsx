import type { Company } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateCompany } from '../../data/companies/useUpdateCompany';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';
import { MediaField } from '../media/MediaField';

const FIELD_FORMATS = {
  logoKey: { kind: 'image', shape: 'square' },
  coverKey: { kind: 'image', shape: 'wide' },
  introVideoKey: { kind: 'video', shape: 'wide' },
} as const;

interface CompanyMediaFieldProps {
  company: Company;
  name: keyof typeof FIELD_FORMATS;
}

/** Saves at once, because the server deletes an upload that only a draft on the device refers to. */
export function CompanyMediaField({ company, name }: CompanyMediaFieldProps): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateCompany(company.id, () => showSuccess(t('companies.form.saved')));

  async function saveStorageKey(storageKey: string | null): Promise<void> {
    const isConfirmed =
      storageKey !== null ||
      (await requestConfirmation({
        title: t('companies.media.removeTitle'),
        message: t('companies.media.removeMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) update.run({ [name]: storageKey });
  }

  return (
    <MediaField
      {...FIELD_FORMATS[name]}
      label={t(`companies.media.${name}`)}
      owner={{ type: 'companies', id: company.id }}
      storageKey={company[name]}
      onChange={(storageKey) => void saveStorageKey(storageKey)}
      isOptional
    />
  );
}
