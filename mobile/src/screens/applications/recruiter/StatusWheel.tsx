import type { ApplicationStatus } from '@engawa/core';
import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { useColors } from '../../../theme/useColors';
import type { StatusPickerProps } from './StatusPickerProps';

/** A wheel reports every row that it stops on, so the choice is applied by a button. */
export function StatusWheel({
  label,
  status,
  options,
  isDisabled,
  onChange,
  children,
}: StatusPickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  /** Null while the sheet is closed. */
  const [wheelStatus, setWheelStatus] = useState<ApplicationStatus | null>(null);
  // A concurrent change can remove the row that the wheel is on.
  const selectedStatus = options.find(({ value }) => value === wheelStatus)?.value ?? status;

  function applySelection(): void {
    setWheelStatus(null);
    onChange(selectedStatus);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={t(`applications.stage.${status}`)}
        disabled={isDisabled}
        onPress={() => setWheelStatus(status)}
      >
        {children}
      </Touchable>
      <Sheet
        isOpen={wheelStatus !== null}
        onClose={() => setWheelStatus(null)}
        title={label}
        footer={
          <Button
            label={t('applications.company.changeStatus')}
            isDisabled={selectedStatus === status}
            onPress={applySelection}
          />
        }
      >
        {/* Keeps a drag on the wheel from moving the sheet. */}
        <GestureDetector gesture={Gesture.Native().disallowInterruption(true)}>
          <View collapsable={false}>
            <Picker
              accessibilityLabel={t('applications.company.newStatus')}
              selectedValue={selectedStatus}
              onValueChange={(value) => setWheelStatus(value)}
              itemStyle={{ color: colors.text }}
            >
              {options.map((option) => (
                <Picker.Item key={option.value} {...option} />
              ))}
            </Picker>
          </View>
        </GestureDetector>
      </Sheet>
    </>
  );
}
