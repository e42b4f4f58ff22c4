import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../theme/useColors';
import { CharacterCounter } from './CharacterCounter';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'maxLength' | 'multiline'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Shows a counter. Text over the limit is marked and kept, never cut. */
  characterLimit?: number;
  isMultiline?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  hint,
  isOptional,
  characterLimit,
  isMultiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const counter = characterLimit !== undefined && (
    <CharacterCounter text={inputProps.value} limit={characterLimit} />
  );
  return (
    <FieldFrame
      label={label}
      errorMessage={errorMessage}
      hint={hint}
      isOptional={isOptional}
      counter={counter}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        multiline={isMultiline}
        // A blur before the next field takes the focus would close and reopen the keyboard.
        submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.box,
          styles.text,
          isMultiline && styles.multiline,
          isFocused && styles.focused,
          !!errorMessage && styles.invalid,
          inputProps.editable === false && styles.disabled,
          style,
        ]}
      />
    </FieldFrame>
  );
}
