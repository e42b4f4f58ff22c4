import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

interface FilterChipProps<T> extends Pick<
  OptionSheetProps<T>,
  'options' | 'selectedValues' | 'onChange' | 'maxSelectionCount'
> {
  label: string;
}

export function FilterChip<T extends string | number>({
  label,
  ...selectionProps
}: FilterChipProps<T>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { options, selectedValues, onChange } = selectionProps;
  const firstLabel = options.find((option) => option.value === selectedValues[0])?.label ?? label;
  const otherCount = selectedValues.length - 1;
  const hasSelection = selectedValues.length > 0;
  return (
    <>
      <Chip
        label={otherCount > 0 ? t('common.selectionSummary', { label: firstLabel, otherCount }) : firstLabel}
        isSelected={hasSelection}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        onClear={hasSelection ? () => onChange([]) : undefined}
      />
      <OptionSheet {...selectionProps} isOpen={isOpen} onClose={() => setIsOpen(false)} title={label} />
    </>
  );
}
