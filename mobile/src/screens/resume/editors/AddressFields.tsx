import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../../components/FormSelectField';
import { FormTextField } from '../../../components/FormTextField';
import { useCatalog } from '../../../i18n/useCatalog';
import type { BasicInfoForm } from './BasicInfoForm';
import { PostalCodeField } from './PostalCodeField';

export function AddressFields({ form }: { form: BasicInfoForm }): ReactElement {
  const { t } = useTranslation();
  const { prefectureOptions } = useCatalog();
  return (
    <>
      <PostalCodeField form={form} />
      <FormSelectField
        control={form.control}
        name="prefecture"
        label={t('resume.fields.prefecture')}
        options={prefectureOptions}
        isOptional
      />
      <FormTextField
        control={form.control}
        name="address"
        label={t('resume.fields.address')}
        hint={t('resume.hints.address')}
        isOptional
        autoComplete="street-address"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
    </>
  );
}
