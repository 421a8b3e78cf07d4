import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {
  type ColorName,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { useTheme } from '../../store/ThemeContext';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const variants = {
  primary: { background: 'primary', foreground: 'onFill' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onFill' },
  dangerSecondary: { background: 'dangerTint', foreground: 'danger' },
  onHero: { background: 'onHero', foreground: 'heroStart' },
  disabled: { background: 'surfaceMuted', foreground: 'textMuted' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: Exclude<keyof typeof variants, 'disabled'>;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { background, foreground } =
    variants[isDisabled ? 'disabled' : variant];
  return (
    <PressableScale
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && !isLargeText && (
        <Icon name={icon} color={foreground} />
      )}
      <AppText variant="bodyStrong" color={foreground} align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TARGET_SIZE },
});
