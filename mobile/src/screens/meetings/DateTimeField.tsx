import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame, type FieldFrameProps } from '../../components/FieldFrame';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFieldStyles } from '../../components/useFieldStyles';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useServices } from '../../services/useServices';

interface DateTimeFieldProps extends FieldFrameProps {
  /** Epoch milliseconds. */
  value: number | null;
  onChange: (value: number) => void;
  /** Shown beside the box. */
  trailing?: ReactNode;
}

/** This hour tomorrow. */
export function getDefaultDateTime(): number {
  return startOfHour(addDays(new Date(), 1)).getTime();
}

/** A future date and time, in the device's time zone, chosen with the system's picker. */
export function DateTimeField({
  value,
  onChange,
  trailing,
  ...frameProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { DateTimePicker } = useServices();
  const { formatAs } = useDateFormat();
  // Null while the picker is closed.
  const [pickerValue, setPickerValue] = useState<number | null>(null);
  const displayText = value === null ? t('common.select') : formatAs(value, 'dateTime');

  function handleConfirm(pickedValue: number): void {
    setPickerValue(null);
    onChange(startOfMinute(pickedValue).getTime());
  }

  return (
    <FieldFrame {...frameProps}>
      <Row gap="xs">
        <Touchable
          aria-label={frameProps.label}
          accessibilityValue={{ text: displayText }}
          onPress={() => setPickerValue(value ?? getDefaultDateTime())}
          style={[fieldStyles.box, styles.box, !!frameProps.errorMessage && fieldStyles.invalid]}
        >
          <Row gap="sm" justify="space-between">
            <Text color={value === null ? 'muted' : 'text'} style={value !== null && fieldStyles.text}>
              {displayText}
            </Text>
            <Icon name="calendar-outline" size={18} color="muted" />
          </Row>
        </Touchable>
        {trailing}
      </Row>
      {pickerValue !== null && (
        <DateTimePicker
          title={frameProps.label}
          initialValue={pickerValue}
          onConfirm={handleConfirm}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });
