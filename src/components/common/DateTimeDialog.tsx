import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLockStatus } from '../../hooks/useAppLock';
import type { DateTimePickerProps } from '../../platform/dateTimePicker';
import { usePlatform } from '../../store/ServicesContext';
import { useTheme } from '../../store/ThemeContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimeDialogProps extends Pick<
  DateTimePickerProps,
  'mode' | 'label' | 'value' | 'minimumDate' | 'maximumDate'
> {
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** The phone's date or time picker. It is open while mounted. */
export function DateTimeDialog({
  onSelect,
  onClose,
  ...props
}: DateTimeDialogProps) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const { presentation, Picker } = usePlatform().dateTimePicker;
  const isLocked = useLockStatus() === 'locked';
  const [value, setValue] = useState(props.value);
  const pickerProps = {
    ...props,
    value,
    isDark,
    language: i18n.language,
    onDismiss: onClose,
  };

  function confirmValue(selectedValue: string) {
    onClose();
    onSelect(selectedValue);
  }

  if (presentation === 'dialog') {
    // The phone draws this dialog above the lock's cover.
    return !isLocked && <Picker {...pickerProps} onChange={confirmValue} />;
  }
  return (
    <Sheet title={props.label} onClose={onClose}>
      <Picker {...pickerProps} onChange={setValue} />
      <Button label={t('common.done')} onPress={() => confirmValue(value)} />
    </Sheet>
  );
}
