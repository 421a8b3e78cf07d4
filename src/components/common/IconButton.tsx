import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TARGET_SIZE, radius } from '../../constants/theme';
import { useTheme } from '../../store/ThemeContext';
import { PressableScale } from '../animations/PressableScale';
import { Icon, type IconName } from './Icon';

export interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <PressableScale
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} size={24} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});
