import {
  type BasicInfoFields,
  type BasicInfoValues,
  buildBasicInfoValues,
  createBasicInfoSchema,
  getJapanDate,
} from '@engawa/core';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import { Section } from '../../../components/Section';
import { useDraftForm } from '../../../data/drafts/useDraftForm';
import { buildResumeDraftTarget } from '../../../data/resume/resumeDrafts';
import { useNow } from '../../../hooks/useNow';
import { AddressFields } from './AddressFields';
import { BirthDateField } from './BirthDateField';
import { type EditorProps, EditorScreen } from './EditorScreen';
import { GradYearField } from './GradYearField';
import { PhotoField } from './PhotoField';

export function BasicInfoEditor({ profile }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const today = getJapanDate(useNow());
  const form = useDraftForm<BasicInfoValues, BasicInfoFields>({
    ...buildResumeDraftTarget(profile, 'basicInfo'),
    schema: useMemo(() => createBasicInfoSchema(today), [today]),
    savedValues: buildBasicInfoValues(profile),
  });
  const { control, setFocus } = form;

  return (
    <EditorScreen section="basicInfo" form={form}>
      <FormTextField
        control={control}
        name="fullName"
        label={t('resume.fields.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('kana')}
      />
      <FormTextField
        control={control}
        name="kana"
        label={t('resume.fields.kana')}
        hint={t('resume.hints.kana')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('birthDate')}
      />
      <BirthDateField form={form} today={today} />
      <FormTextField
        control={control}
        name="school"
        label={t('resume.fields.school')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('faculty')}
      />
      <FormTextField
        control={control}
        name="faculty"
        label={t('resume.fields.faculty')}
        autoCapitalize="words"
      />
      <GradYearField form={form} />
      <PhotoField profile={profile} />
      <Section title={t('resume.contact.title')} description={t('resume.contact.privacy')} />
      <AddressFields form={form} />
      <FormTextField
        control={control}
        name="email"
        label={t('resume.fields.email')}
        isOptional
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('gender')}
      />
      <FormTextField
        control={control}
        name="gender"
        label={t('resume.fields.gender')}
        hint={t('resume.hints.gender')}
        isOptional
      />
    </EditorScreen>
  );
}
