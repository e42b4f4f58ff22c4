import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  title: string;
  /** Epoch milliseconds, like the argument of `onConfirm`. */
  initialValue: number;
  onConfirm: (value: number) => void;
  onCancel: () => void;
}

/** Asks for a future date and time, for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
