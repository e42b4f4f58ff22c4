import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FormTextField } from '../../../components/FormTextField';

const MIN_WIDTH = 120;

interface YearMonthFieldProps<Values extends FieldValues, Fields> {
  control: Control<Values, unknown, Fields>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** A year and month. Put it in a wrapping `Row`, where two share a line if there is room. */
export function YearMonthField<Values extends FieldValues, Fields>(
  props: YearMonthFieldProps<Values, Fields>,
): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ flexGrow: 1, flexBasis: MIN_WIDTH * fontScale }}>
      <FormTextField
        {...props}
        placeholder={t('resume.rows.monthPlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
    </View>
  );
}
