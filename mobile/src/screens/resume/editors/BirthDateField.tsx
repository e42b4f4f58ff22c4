import { calculateAge, parseCalendarDate } from '@engawa/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import { useDateFormat } from '../../../i18n/useDateFormat';
import type { BasicInfoForm } from './BasicInfoForm';

/** Its hint shows how the typed date was read. */
export function BirthDateField({ form, today }: { form: BasicInfoForm; today: string }): ReactElement {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  const birthDate = parseCalendarDate(useWatch({ control: form.control, name: 'birthDate' }));
  const hint =
    birthDate === null || birthDate > today
      ? t('resume.hints.birthDate')
      : t('resume.dateWithAge', {
          date: formatAs(birthDate, 'dateWithYear'),
          age: calculateAge(birthDate, today),
        });
  return (
    <FormTextField
      control={form.control}
      name="birthDate"
      label={t('resume.fields.birthDate')}
      hint={hint}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      returnKeyType="next"
      onSubmitEditing={() => form.setFocus('school')}
    />
  );
}
