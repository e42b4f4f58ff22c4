import {
  buildCompanyProfileFormValues,
  type Company,
  createCompanyProfileFormSchema,
  MAX_NAME_LENGTH,
  MAX_OVERVIEW_LENGTH,
} from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/FormSelectField';
import { FormTextField } from '../../components/FormTextField';
import { useDraftForm } from '../../data/drafts/useDraftForm';
import { useNow } from '../../hooks/useNow';
import { useCatalog } from '../../i18n/useCatalog';
import { CompanyFormScreen } from './CompanyFormScreen';
import { CompanyMediaField } from './CompanyMediaField';
import { OwnCompanyLoader } from './OwnCompanyLoader';

const DRAFT_KEY = 'companyProfile';

export function EditCompanyProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OwnCompanyLoader title={t('companies.tab.editProfile')}>
      {(company) => <CompanyProfileForm company={company} />}
    </OwnCompanyLoader>
  );
}

function CompanyProfileForm({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const { industryOptions, prefectureOptions } = useCatalog();
  const form = useDraftForm({
    draftKey: DRAFT_KEY,
    schema: createCompanyProfileFormSchema(useNow().getFullYear()),
    savedValues: buildCompanyProfileFormValues(company),
  });
  const { control } = form;
  return (
    <CompanyFormScreen
      title={t('companies.tab.editProfile')}
      draftKey={DRAFT_KEY}
      company={company}
      buildFormValues={buildCompanyProfileFormValues}
      form={form}
    >
      <CompanyMediaField company={company} name="logoKey" />
      <FormTextField
        control={control}
        name="name"
        label={t('companies.form.name')}
        characterLimit={MAX_NAME_LENGTH}
        textContentType="organizationName"
      />
      <FormSelectField
        control={control}
        name="industry"
        label={t('companies.form.industry')}
        options={industryOptions}
      />
      <FormSelectField
        control={control}
        name="prefecture"
        label={t('companies.form.prefecture')}
        options={prefectureOptions}
      />
      <FormTextField
        control={control}
        name="overview"
        label={t('companies.form.overview')}
        hint={t('companies.form.overviewHint')}
        characterLimit={MAX_OVERVIEW_LENGTH}
        isMultiline
        isOptional
      />
      <FormTextField
        control={control}
        name="foundedYear"
        label={t('companies.form.foundedYear')}
        inputMode="numeric"
        isOptional
      />
      <FormTextField
        control={control}
        name="employees"
        label={t('companies.form.employees')}
        inputMode="numeric"
        isOptional
      />
      <FormTextField
        control={control}
        name="website"
        label={t('companies.form.website')}
        placeholder="https://example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        textContentType="URL"
        isOptional
      />
    </CompanyFormScreen>
  );
}
