import type { Company } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { saveCompanyForm } from '../../data/companies/saveCompanyForm';
import type { CompanyUpdate } from '../../data/companies/useUpdateCompany';
import { readBaseValues } from '../../data/drafts/draftSource';
import { useSharedEdit } from '../../data/drafts/useSharedEdit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/useServices';
import { discardDraft } from '../../stores/draftStore';
import { showSuccess } from '../../stores/feedbackStore';
import { RestoredDraftNotice } from './RestoredDraftNotice';

interface CompanyFormScreenProps<Values extends FieldValues, Fields> {
  title: string;
  draftKey: string;
  company: Company;
  buildFormValues: (company: Company) => Values;
  form: UseFormReturn<Values, unknown, Fields>;
  children: ReactNode;
}

/** The frame of the page form and the profile form: the restored draft's notice and Save. */
export function CompanyFormScreen<Values extends FieldValues, Fields extends CompanyUpdate>({
  title,
  draftKey,
  company,
  buildFormValues,
  form,
  children,
}: CompanyFormScreenProps<Values, Fields>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { backend } = useServices();
  const update = useSharedEdit<Fields>({
    getBaseValues: () => readBaseValues(draftKey, buildFormValues(company)),
    saveEdit: (fields, baseValues) =>
      saveCompanyForm(backend, { companyId: company.id, fields, baseValues, buildFormValues }),
    onSaved() {
      discardDraft(draftKey);
      showSuccess(t('companies.form.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common.save')}
          isLoading={update.isPending}
          isDisabled={!isOnline}
          onPress={() => void form.handleSubmit((fields) => update.run(fields))()}
        />
      }
    >
      <RestoredDraftNotice draftKey={draftKey} />
      {children}
    </Screen>
  );
}
