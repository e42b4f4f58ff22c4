import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ChoiceRow';

interface NoneCheckboxProps<Values extends FieldValues, Fields> {
  control: Control<Values, unknown, Fields>;
  name: FieldPathByValue<Values, boolean>;
  subtitle: string;
}

/** Completes a section that has no rows. */
export function NoneCheckbox<Values extends FieldValues, Fields>({
  control,
  name,
  subtitle,
}: NoneCheckboxProps<Values, Fields>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <ChoiceRow
      role="checkbox"
      title={t('resume.none')}
      subtitle={subtitle}
      isSelected={value}
      onPress={() => onChange(!value)}
    />
  );
}
