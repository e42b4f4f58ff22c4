import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useLanguage } from '../../i18n/useLanguage';
import { useColors } from '../../theme/useColors';
import type { DateTimePicker, DateTimePickerProps } from './DateTimePicker';

const MINUTE_INTERVAL = 5;

function IosDateTimePicker({ title, initialValue, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const [minimumDate] = useState(() => new Date());
  const [date, setDate] = useState(() => new Date(initialValue));
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(date.getTime())} />}
    >
      <NativeDateTimePicker
        mode="datetime"
        // The sheet's pan gesture would take the vertical drags of a spinner.
        display="inline"
        value={date}
        minimumDate={minimumDate}
        minuteInterval={MINUTE_INTERVAL}
        locale={language}
        accentColor={colors.accent}
        themeVariant={colors.isDark ? 'dark' : 'light'}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </Sheet>
  );
}

/** Android has one dialog for the date and another for the time. */
function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(props.initialValue),
      minimumDate: new Date(),
      onDismiss: props.onCancel,
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          mode: 'time',
          value: date,
          is24Hour: true,
          onDismiss: props.onCancel,
          onValueChange: (_timeEvent, dateTime) => props.onConfirm(dateTime.getTime()),
        }),
    }),
  );
  useEffect(() => openDialogs(), []);
  return null;
}

export const PhoneDateTimePicker: DateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
