import { radius, spacing, themes } from '../../src/constants/theme';
import { typefaces } from '../../src/constants/typography';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const colorScheme = props.isDark ? 'dark' : 'light';
  const { colors } = themes[colorScheme];
  return (
    <input
      type={props.mode}
      aria-label={props.label}
      required
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) =>
        target.validity.valid && props.onChange(target.value)
      }
      style={{
        colorScheme,
        padding: spacing.lg,
        border: `1px solid ${colors.borderStrong}`,
        borderRadius: radius.control,
        background: colors.surface,
        color: colors.text,
        font: `17px ${typefaces.latin.regular}`,
      }}
    />
  );
}
