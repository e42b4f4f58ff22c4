import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderComponent } from '../../../../test/components/renderComponent';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';

const PICKED_DATE = new Date('2099-01-13T16:00');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

function getAndroidDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

/** Picks PICKED_DATE: on iOS in the sheet, on Android in the first of its two dialogs. */
function pickDate() {
  if (Platform.OS === 'android') getAndroidDialog().onValueChange!(CHANGE_EVENT, PICKED_DATE);
  else fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', CHANGE_EVENT, PICKED_DATE);
}

function finishPicking() {
  if (Platform.OS === 'android') getAndroidDialog().onValueChange!(CHANGE_EVENT, getAndroidDialog().value);
  else fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function renderPicker() {
  const onConfirm = jest.fn();
  renderComponent(
    <PhoneDateTimePicker title="Time" initialValue={0} onConfirm={onConfirm} onCancel={jest.fn()} />,
  );
  return onConfirm;
}

describe('PhoneDateTimePicker', () => {
  it('confirms nothing while only the date is picked', () => {
    const onConfirm = renderPicker();

    pickDate();

    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('confirms the picked date and time', () => {
    const onConfirm = renderPicker();

    pickDate();
    finishPicking();

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE.getTime()]]);
  });
});
