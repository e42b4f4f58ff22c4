import { calculateGraduationYear, parseCalendarDate } from '@engawa/core';
import { sortBy, uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { FormSelectField } from '../../../components/FormSelectField';
import { Notice } from '../../../components/Notice';
import { useCatalog } from '../../../i18n/useCatalog';
import type { BasicInfoForm } from './BasicInfoForm';

/** Suggests the year that follows from the birth date, whenever another or none is selected. */
export function GradYearField({ form }: { form: BasicInfoForm }): ReactElement {
  const { t } = useTranslation();
  const { gradYearOptions } = useCatalog();
  const [birthDateText, gradYear] = useWatch({ control: form.control, name: ['birthDate', 'gradYear'] });
  const birthDate = parseCalendarDate(birthDateText);
  const usualYear = birthDate && calculateGraduationYear(birthDate);
  const suggestion = gradYearOptions.find(({ value }) => value === usualYear && value !== gradYear);
  // A stored year stays selectable after it has left the catalog's range.
  const storedOptions =
    gradYear === null ? [] : [{ value: gradYear, label: t('catalog.gradYear', { year: gradYear }) }];
  const options = uniqBy([...gradYearOptions, ...storedOptions], ({ value }) => value);

  return (
    <Column gap="sm">
      <FormSelectField
        control={form.control}
        name="gradYear"
        label={t('resume.fields.gradYear')}
        options={sortBy(options, ['value'])}
      />
      {suggestion && (
        <Notice
          tone={gradYear === null ? 'accent' : 'neutral'}
          icon="bulb-outline"
          message={t('resume.gradYearSuggestion', { year: suggestion.value })}
          action={{
            label: t('resume.useSuggestion'),
            onPress: () => form.setValue('gradYear', suggestion.value),
          }}
        />
      )}
    </Column>
  );
}
