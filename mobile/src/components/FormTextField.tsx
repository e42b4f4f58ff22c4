import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useValidationMessage } from '../i18n/useValidationMessage';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorMessage' | 'ref'
> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
}

/** `form.setFocus(name)` focuses the input. */
export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<TValues, TOutput>): ReactElement {
  const getValidationMessage = useValidationMessage();
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      errorMessage={getValidationMessage(fieldState.error?.message)}
    />
  );
}
