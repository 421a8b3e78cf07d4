import type { ComponentType } from 'react';

/** Values are 'YYYY-MM-DD' in date mode and 'HH:mm' in time mode, with no time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  language: string;
  isDark: boolean;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /**
   * A `dialog` picker opens when mounted and calls `onChange` once. An `inline` picker calls it on
   * every change, and the app supplies the sheet and its button.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
