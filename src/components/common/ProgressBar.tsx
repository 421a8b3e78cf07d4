import { StyleSheet, View } from 'react-native';

import { radius, type Tone } from '../../constants/theme';
import { useTheme } from '../../store/ThemeContext';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. NaN, as from 0 / 0, shows as 0. */
  fraction: number;
  tone?: Tone | 'onHero';
}

export function ProgressBar({
  label,
  fraction,
  tone = 'primary',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(fraction || 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        {
          backgroundColor:
            tone === 'onHero' ? colors.heroShade : colors.surfaceMuted,
        },
      ]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', borderRadius: radius.round },
  fill: { borderRadius: radius.round },
});
