import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useRecruiterSession } from '../../data/auth/useSession';
import { type CompanyUpdate, useUpdateCompany } from '../../data/companies/useUpdateCompany';
import { useIsOnline } from '../../hooks/useIsOnline';
import { discardDraft } from '../../stores/draftStore';
import { showSuccess } from '../../stores/feedbackStore';
import { RestoredDraftNotice } from './RestoredDraftNotice';

interface CompanyFormScreenProps<Values extends FieldValues, Fields> {
  title: string;
  draftKey: string;
  form: UseFormReturn<Values, unknown, Fields>;
  children: ReactNode;
}

/** The frame of the page form and the profile form: the restored draft's notice and Save. */
export function CompanyFormScreen<Values extends FieldValues, Fields extends CompanyUpdate>({
  title,
  draftKey,
  form,
  children,
}: CompanyFormScreenProps<Values, Fields>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const update = useUpdateCompany(useRecruiterSession().companyId, () => {
    discardDraft(draftKey);
    showSuccess(t('companies.form.saved'));
    if (navigation.isFocused()) navigation.goBack();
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
