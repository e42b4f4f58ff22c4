import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';
import type { StepProps } from './StepProps';

export function NameFields({ control }: Pick<StepProps, 'control'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="companyName"
        label={t('entrySheets.companyLabel')}
        hint={t('entrySheets.companyHint')}
        isOptional
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="title"
        label={t('entrySheets.titleLabel')}
        isOptional
        returnKeyType="done"
      />
    </>
  );
}
