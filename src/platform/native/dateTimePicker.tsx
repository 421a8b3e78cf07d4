import NativePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform } from 'react-native';

import { DATE_FORMAT, TIME_FORMAT } from '../../utils/dates';
import type { DateTimePicker, DateTimePickerProps } from '../dateTimePicker';

const formats = { date: DATE_FORMAT, time: TIME_FORMAT };

function parseOptionalDate(date: string | undefined): Date | undefined {
  return date ? moment(date, DATE_FORMAT).toDate() : undefined;
}

/** Values are parsed and formatted in the phone's time zone, so that zone cancels out. */
function getCommonProps(props: DateTimePickerProps) {
  const format = formats[props.mode];
  return {
    mode: props.mode,
    value: moment(props.value, format).toDate(),
    minimumDate: parseOptionalDate(props.minimumDate),
    maximumDate: parseOptionalDate(props.maximumDate),
    onValueChange: (_event: unknown, date: Date) =>
      props.onChange(moment(date).format(format)),
  };
}

function AndroidPicker(props: DateTimePickerProps) {
  // The library reopens its dialog, losing the selection, whenever a callback's identity changes.
  const [initialProps] = useState(() => ({
    ...getCommonProps(props),
    onDismiss: props.onDismiss,
  }));
  return <NativePicker {...initialProps} is24Hour />;
}

function IosPicker(props: DateTimePickerProps) {
  return (
    <NativePicker
      {...getCommonProps(props)}
      accessibilityLabel={props.label}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={props.language}
      themeVariant={props.isDark ? 'dark' : 'light'}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
