import { isInternship } from '@engawa/core';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { union, xor } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/FieldFrame';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { useNow } from '../../hooks/useNow';
import type { PostingFieldsProps } from './PostingFieldsProps';

/** From those who graduate this year to those who have just entered a four-year degree. */
const OFFERED_GRAD_YEAR_COUNT = 5;

function sortYears(years: number[]): number[] {
  return years.sort((first, second) => first - second);
}

export function PostingScheduleFields({ control }: PostingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const employmentType = useWatch({ control, name: 'employmentType' });
  const { field: gradYears } = useController({ control, name: 'gradYears' });
  const offeredYears = range(now.getFullYear(), now.getFullYear() + OFFERED_GRAD_YEAR_COUNT);
  const dateFieldProps = {
    control,
    placeholder: t('postings.form.dateExample', { date: format(addMonths(now, 1), 'yyyy/M/d') }),
    keyboardType: 'numbers-and-punctuation',
    isOptional: true,
  } as const;
  return (
    <Section title={t('postings.form.schedule')}>
      <FieldFrame label={t('postings.field.gradYears')} hint={t('postings.form.gradYearsHint')}>
        <ChipGroup>
          {sortYears(union(offeredYears, gradYears.value)).map((year) => (
            <Chip
              key={year}
              label={t('catalog.gradYear', { year })}
              isSelected={gradYears.value.includes(year)}
              onPress={() => gradYears.onChange(sortYears(xor(gradYears.value, [year])))}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <FormTextField
        {...dateFieldProps}
        name="deadline"
        label={t('postings.field.deadline')}
        hint={t('postings.form.deadlineHint')}
      />
      {isInternship(employmentType) && (
        <>
          <FormTextField
            {...dateFieldProps}
            name="internshipStartDate"
            label={t('postings.form.internshipStart')}
          />
          <FormTextField
            {...dateFieldProps}
            name="internshipEndDate"
            label={t('postings.form.internshipEnd')}
          />
        </>
      )}
    </Section>
  );
}
