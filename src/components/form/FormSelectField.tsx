import { type FieldValues, useController } from 'react-hook-form';

import { SelectField, type SelectFieldProps } from '../common/SelectField';
import type { FormFieldProps } from './FormTextField';

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Input, Output> &
  Omit<SelectFieldProps<string | number>, 'value' | 'onSelect'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      onSelect={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
