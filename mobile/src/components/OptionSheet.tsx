import { groupBy, xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ChoiceRow } from './ChoiceRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface SelectOption<T> {
  value: T;
  label: string;
  group?: string;
}

export interface OptionSheetProps<T> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly SelectOption<T>[];
  selectedValues: readonly T[];
  onChange: (values: T[]) => void;
  /** With 1, a pick replaces the selection and closes the sheet. Unlimited by default. */
  maxSelectionCount?: number;
  /** Offers "Clear" in a single-choice sheet. A multiple-choice sheet always has it. */
  isClearable?: boolean;
}

export function OptionSheet<T extends string | number>({
  isOpen,
  onClose,
  title,
  options,
  selectedValues,
  onChange,
  maxSelectionCount = Infinity,
  isClearable = false,
}: OptionSheetProps<T>): ReactElement | null {
  const { t } = useTranslation();
  if (!isOpen) return null;

  const isSingleChoice = maxSelectionCount === 1;
  const isAtLimit = !isSingleChoice && selectedValues.length >= maxSelectionCount;
  const hasSelection = selectedValues.length > 0;
  const groups = Object.entries(groupBy(options, (option) => option.group ?? ''));

  function applySelection(values: T[]): void {
    onChange(values);
    if (isSingleChoice) onClose();
  }

  const footer = (!isSingleChoice || (isClearable && hasSelection)) && (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.clear')}
        isDisabled={!hasSelection}
        onPress={() => applySelection([])}
      />
      {!isSingleChoice && <Button label={t('common.done')} onPress={onClose} />}
    </ButtonRow>
  );

  return (
    <Sheet isOpen onClose={onClose} title={title} footer={footer}>
      {!isSingleChoice && maxSelectionCount < options.length && (
        <Text variant="caption" color="muted">
          {t('common.selectionLimit', { limit: maxSelectionCount })}
        </Text>
      )}
      {groups.map(([groupName, groupOptions]) => (
        <View key={groupName}>
          {groupName !== '' && (
            <Text role="heading" variant="caption" weight="bold" color="muted">
              {groupName}
            </Text>
          )}
          {groupOptions.map(({ value, label }) => (
            <ChoiceRow
              key={value}
              variant="plain"
              role={isSingleChoice ? 'radio' : 'checkbox'}
              title={label}
              isSelected={selectedValues.includes(value)}
              isDisabled={isAtLimit && !selectedValues.includes(value)}
              onPress={() => applySelection(isSingleChoice ? [value] : xor(selectedValues, [value]))}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
