import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '../../platform/dateTimePicker';
import { useDates } from '../../store/DatesContext';
import { DateTimeDialog } from '../common/DateTimeDialog';
import { PickerField } from '../common/PickerField';
import type { FormFieldProps } from './FormTextField';

type PickerOptions = Pick<
  DateTimePickerProps,
  'mode' | 'label' | 'minimumDate' | 'maximumDate'
>;

/** Binds a 'YYYY-MM-DD' or 'HH:mm' string of a form to the phone's picker. */
export function FormDateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  hint,
  onValueChange,
  ...options
}: FormFieldProps<Input, Output> &
  PickerOptions & { hint?: string; onValueChange?: (value: string) => void }) {
  const { t } = useTranslation();
  const dates = useDates();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const value: string = field.value;
  const isDate = options.mode === 'date';
  const valueText = isDate && value ? dates.formatDay(value) : value;

  return (
    <>
      <PickerField
        label={options.label}
        hint={hint}
        focusRef={ref}
        error={fieldState.error?.message}
        text={valueText || t('common.choose')}
        isPlaceholder={!value}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimeDialog
          {...options}
          value={value || (isDate ? dates.today : '12:00')}
          onSelect={selectedValue => {
            field.onChange(selectedValue);
            onValueChange?.(selectedValue);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
