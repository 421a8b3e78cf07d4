import { type FieldValues, useController } from 'react-hook-form';

import { SelectField, type SelectFieldProps } from '../common/SelectField';
import type { FormFieldProps } from './FormTextField';

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Input, Output> &
  Omit<SelectFieldProps<string | number>, 'value' | 'onSelect'>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <SelectField
      {...props}
      focusRef={ref}
      value={value}
      onSelect={onChange}
      error={fieldState.error?.message}
    />
  );
}
