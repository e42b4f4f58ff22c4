import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useValidationMessage } from '../i18n/useValidationMessage';
import { SingleSelectField, type SingleSelectFieldProps } from './SingleSelectField';

interface FormSelectFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  SingleSelectFieldProps<string | number>,
  'value' | 'onChange' | 'onClear' | 'errorMessage'
> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
}

/** With `isOptional`, the user can clear the value, which sets it to null. */
export function FormSelectField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...fieldProps
}: FormSelectFieldProps<TValues, TOutput>): ReactElement {
  const getValidationMessage = useValidationMessage();
  const { field, fieldState } = useController({ control, name });

  function handleChange(value: string | number | null): void {
    field.onChange(value);
    field.onBlur();
  }

  return (
    <SingleSelectField<string | number>
      {...fieldProps}
      value={field.value ?? null}
      onChange={handleChange}
      onClear={fieldProps.isOptional ? () => handleChange(null) : undefined}
      errorMessage={getValidationMessage(fieldState.error?.message)}
    />
  );
}
