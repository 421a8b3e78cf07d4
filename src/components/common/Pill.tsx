import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone } from '../../constants/theme';
import { useTheme } from '../../store/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface PillProps {
  label: string;
  tone?: Tone | 'onHero';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'primary', icon, style }: PillProps) {
  const { colors } = useTheme();
  const backgroundColor =
    tone === 'onHero' ? colors.heroShade : colors[`${tone}Tint`];
  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <AppText variant="pill" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
});
