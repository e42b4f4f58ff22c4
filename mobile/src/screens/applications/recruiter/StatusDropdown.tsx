import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StatusPickerProps } from './StatusPickerProps';

/** The system's dropdown takes no styling, so it lies transparent over `children`. */
export function StatusDropdown({
  label,
  status,
  options,
  isDisabled,
  onChange,
  children,
}: StatusPickerProps): ReactElement {
  return (
    <View>
      {children}
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        selectedValue={status}
        enabled={!isDisabled}
        onValueChange={(value) => onChange(value)}
        style={styles.picker}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  picker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
