import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { OptionSheet, type SelectOption } from './OptionSheet';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldStyles } from './useFieldStyles';

export interface SingleSelectFieldProps<T> extends FieldFrameProps {
  value: T | null;
  options: readonly SelectOption<T>[];
  onChange: (value: T) => void;
  /** Offers "Clear" in the sheet while a value is selected. */
  onClear?: () => void;
  placeholder?: string;
  isDisabled?: boolean;
}

export function SingleSelectField<T extends string | number>({
  value,
  options,
  onChange,
  onClear,
  placeholder,
  isDisabled = false,
  ...frameProps
}: SingleSelectFieldProps<T>): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const displayText = selectedOption?.label ?? placeholder ?? t('common.select');

  function handleChange([selectedValue]: T[]): void {
    if (selectedValue === undefined) onClear?.();
    else onChange(selectedValue);
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={frameProps.label}
        accessibilityValue={{ text: displayText }}
        aria-expanded={isOpen}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[
          styles.box,
          isOpen && styles.focused,
          !!frameProps.errorMessage && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        <Row gap="sm" justify="space-between">
          <Text color={selectedOption ? 'text' : 'muted'} style={!!selectedOption && styles.text}>
            {displayText}
          </Text>
          <Icon name="chevron-down" size={16} color="muted" />
        </Row>
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={frameProps.label}
        options={options}
        selectedValues={selectedOption ? [selectedOption.value] : []}
        onChange={handleChange}
        maxSelectionCount={1}
        isClearable={onClear !== undefined}
      />
    </FieldFrame>
  );
}
