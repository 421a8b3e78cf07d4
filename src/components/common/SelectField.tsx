import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldFrameProps } from './FieldFrame';
import { type Option, OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

export interface SelectFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onSelect,
  ...frameProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...frameProps}
        text={selectedOption?.label ?? t('common.choose')}
        isPlaceholder={!selectedOption}
        icon="chevron-down"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionSheet
          title={frameProps.label}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
