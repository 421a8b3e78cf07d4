import { Pressable, StyleSheet, View } from 'react-native';

import { markAppearances } from '../../constants/markStatuses';
import { type ColorName, MIN_TARGET_SIZE } from '../../constants/theme';
import type { MarkStatus } from '../../services/generated';
import { useTheme } from '../../store/ThemeContext';
import { Icon } from '../common/Icon';

interface StatusButtonProps {
  status: MarkStatus;
  label: string;
  isSelected: boolean;
  isDisabled: boolean;
  isWide: boolean;
  onPress: () => void;
}

/** Present is tinted and the exceptions are solid, so that the eye finds them. */
function getColorNames(
  status: MarkStatus,
  isSelected: boolean,
): Record<'fill' | 'border' | 'icon', ColorName> {
  const { tone } = markAppearances[status];
  if (!isSelected) {
    return {
      fill: 'surfaceMuted',
      border: 'surfaceMuted',
      icon: 'borderStrong',
    };
  }
  return status === 'present'
    ? { fill: 'successTint', border: tone, icon: tone }
    : { fill: tone, border: tone, icon: 'onFill' };
}

/** It uses no animated value, because a register mounts hundreds of these. */
export function StatusButton({
  status,
  label,
  isSelected,
  isDisabled,
  isWide,
  onPress,
}: StatusButtonProps) {
  const { colors } = useTheme();
  const colorNames = getColorNames(status, isSelected);
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        isWide && styles.wideTarget,
        pressed && styles.pressed,
        isDisabled && !isSelected && styles.disabled,
      ]}
    >
      <View
        style={[
          styles.face,
          {
            backgroundColor: colors[colorNames.fill],
            borderColor: colors[colorNames.border],
          },
        ]}
      >
        <Icon
          name={markAppearances[status].icon}
          color={colorNames.icon}
          size={isWide ? 28 : 20}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 3 },
  wideTarget: { flexGrow: 1, height: 60 },
  pressed: { transform: [{ scale: 0.92 }] },
  disabled: { opacity: 0.5 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 12,
  },
});
