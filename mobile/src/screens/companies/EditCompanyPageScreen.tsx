import { type Company, companyPageSchema, MAX_INTRO_LENGTH, MAX_TAGLINE_LENGTH } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { useDraftForm } from '../../data/drafts/useDraftForm';
import { CompanyFormScreen } from './CompanyFormScreen';
import { CompanyMediaField } from './CompanyMediaField';
import { OwnCompanyLoader } from './OwnCompanyLoader';

const DRAFT_KEY = 'companyPage';
const pageTextSchema = companyPageSchema.pick({ tagline: true, intro: true });

function buildPageFormValues({ tagline, intro }: Company): Pick<Company, 'tagline' | 'intro'> {
  return { tagline, intro };
}

export function EditCompanyPageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OwnCompanyLoader title={t('companies.tab.editPage')}>
      {(company) => <CompanyPageForm company={company} />}
    </OwnCompanyLoader>
  );
}

function CompanyPageForm({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const savedValues = buildPageFormValues(company);
  const form = useDraftForm({ draftKey: DRAFT_KEY, schema: pageTextSchema, savedValues });
  return (
    <CompanyFormScreen
      title={t('companies.tab.editPage')}
      draftKey={DRAFT_KEY}
      company={company}
      buildFormValues={buildPageFormValues}
      form={form}
    >
      <FormTextField
        control={form.control}
        name="tagline"
        label={t('companies.form.tagline')}
        hint={t('companies.form.taglineHint')}
        characterLimit={MAX_TAGLINE_LENGTH}
        isMultiline
        submitBehavior="submit"
        style={styles.tagline}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('intro')}
      />
      <FormTextField
        control={form.control}
        name="intro"
        label={t('companies.form.intro')}
        hint={t('companies.form.introHint')}
        characterLimit={MAX_INTRO_LENGTH}
        isMultiline
      />
      <CompanyMediaField company={company} name="coverKey" />
      <CompanyMediaField company={company} name="introVideoKey" />
    </CompanyFormScreen>
  );
}

const styles = StyleSheet.create({ tagline: { minHeight: 72 } });
