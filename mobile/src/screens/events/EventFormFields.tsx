import {
  EVENT_DURATIONS_MINUTES,
  type EventFields,
  type EventFormValues,
  MAX_EVENT_CAPACITY,
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_LOCATION_LENGTH,
  MAX_NAME_LENGTH,
} from '@engawa/core';
import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/FormSelectField';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useValidationMessage } from '../../i18n/useValidationMessage';
import { DateTimeField } from '../meetings/DateTimeField';
import { LocationFields } from '../meetings/LocationFields';

interface FieldProps {
  control: Control<EventFormValues, unknown, EventFields>;
}

function TimeFields({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  const { field, fieldState } = useController({ control, name: 'startsAt' });
  return (
    <Section title={t('events.form.when')}>
      <DateTimeField
        label={t('events.form.startsAt')}
        value={field.value}
        onChange={field.onChange}
        errorMessage={getValidationMessage(fieldState.error?.message)}
      />
      <FormSelectField
        control={control}
        name="durationMinutes"
        label={t('events.form.duration')}
        options={EVENT_DURATIONS_MINUTES.map((minutes) => ({
          value: minutes,
          label:
            minutes < minutesInHour
              ? t('events.form.minutes', { minutes })
              : t('events.form.hours', { count: minutes / minutesInHour }),
        }))}
      />
    </Section>
  );
}

function CapacityField({ control, minCapacity }: FieldProps & { minCapacity: number }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'capacity' });
  const range = t('events.form.capacityRange', { min: minCapacity, max: MAX_EVENT_CAPACITY });
  return (
    <TextField
      ref={ref}
      label={t('events.form.capacity')}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      hint={range}
      errorMessage={fieldState.invalid ? range : undefined}
      inputMode="numeric"
      returnKeyType="done"
    />
  );
}

export function EventFormFields({
  control,
  minCapacity,
}: FieldProps & { minCapacity: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('events.form.title')}
        placeholder={t('events.form.titlePlaceholder')}
        characterLimit={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('events.about')}
        placeholder={t('events.form.descriptionPlaceholder')}
        characterLimit={MAX_EVENT_DESCRIPTION_LENGTH}
        isOptional
        isMultiline
      />
      <TimeFields control={control} />
      <LocationFields
        control={control}
        characterLimit={MAX_EVENT_LOCATION_LENGTH}
        linkHint={t('events.form.linkHint')}
      />
      <CapacityField control={control} minCapacity={minCapacity} />
    </>
  );
}
