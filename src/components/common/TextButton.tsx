import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  type ColorName,
  MIN_TARGET_SIZE,
  spacing,
} from '../../constants/theme';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  style,
}: TextButtonProps) {
  return (
    <PressableScale
      label={label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
