import { type Recruiter, recruiterProfileSchema } from '@engawa/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { LoadingScreen } from '../../components/LoadingScreen';
import { Screen } from '../../components/Screen';
import { useRecruiterSession } from '../../data/auth/useSession';
import { useRecruiter } from '../../data/staff/useRecruiters';
import { useSaveRecruiterProfile } from '../../data/staff/useSaveRecruiterProfile';
import { requireData } from '../../data/useLiveQuery';
import { useGuardedClose } from '../../hooks/useGuardedClose';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showSuccess } from '../../stores/feedbackStore';
import { MediaField } from '../media/MediaField';

export function RecruiterProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const recruiterQuery = requireData(useRecruiter(useRecruiterSession().userId));
  if (recruiterQuery.data) return <RecruiterProfileForm recruiter={recruiterQuery.data} />;
  return <LoadingScreen title={t('staff.profile.title')} query={recruiterQuery} />;
}

function RecruiterProfileForm({ recruiter }: { recruiter: Recruiter }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isUploading, setIsUploading] = useState(false);
  const { displayName, title, photoKey } = recruiter;
  const form = useForm({
    resolver: zodResolver(recruiterProfileSchema),
    mode: 'onTouched',
    defaultValues: { displayName, title, photoKey },
  });
  const closeScreen = useGuardedClose(form.formState.isDirty || isUploading);
  const saveProfile = useSaveRecruiterProfile(() => {
    showSuccess(t('staff.profile.saved'));
    closeScreen();
  });

  function handleSubmit(): void {
    void form.handleSubmit((profile) => saveProfile.run(profile))();
  }

  return (
    <Screen
      title={t('staff.profile.title')}
      footer={
        <Button
          label={t('common.save')}
          onPress={handleSubmit}
          isLoading={saveProfile.isPending}
          isDisabled={!isOnline || isUploading}
        />
      }
    >
      <Controller
        control={form.control}
        name="photoKey"
        render={({ field }) => (
          <MediaField
            label={t('staff.profile.photo')}
            kind="image"
            shape="circle"
            owner={{ type: 'recruiters', id: recruiter.id }}
            storageKey={field.value}
            onChange={field.onChange}
            onUploadingChange={setIsUploading}
            isOptional
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('staff.displayName')}
        hint={t('staff.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t('staff.jobTitle')}
        placeholder={t('staff.jobTitleExample')}
        isOptional
      />
    </Screen>
  );
}
