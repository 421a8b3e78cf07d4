import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { useDates } from '../../store/DatesContext';
import { createThemedStyles } from '../../store/ThemeContext';
import { toggleValue } from '../../utils/selection';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from '../common/AppText';
import { FieldFrame } from '../common/FieldFrame';
import type { FormFieldProps } from './FormTextField';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Binds a list of ISO weekdays of a form to seven toggles. */
export function FormWeekdaysField<Input extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Input, Output>) {
  const { t } = useTranslation();
  const dates = useDates();
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const weekdays: number[] = value;
  return (
    <FieldFrame
      label={t('classes.form.days')}
      focusRef={ref}
      error={fieldState.error?.message}
    >
      <View style={styles.options}>
        {ISO_WEEKDAYS.map(weekday => {
          const label = dates.formatWeekdays([weekday]);
          const isChecked = weekdays.includes(weekday);
          return (
            <PressableScale
              key={weekday}
              role="checkbox"
              label={label}
              aria-checked={isChecked}
              onPress={() => onChange(toggleValue(weekdays, weekday))}
              style={[styles.option, isChecked && styles.checked]}
            >
              <AppText
                variant="label"
                align="center"
                color={isChecked ? 'onFill' : 'text'}
              >
                {label}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
