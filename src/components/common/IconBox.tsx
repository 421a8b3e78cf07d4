import { StyleSheet, View } from 'react-native';

import { radius, type Tone } from '../../constants/theme';
import { useTheme } from '../../store/ThemeContext';
import { Icon, type IconName } from './Icon';

export function IconBox({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}) {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View style={[styles.box, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 44,
    height: 44,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
