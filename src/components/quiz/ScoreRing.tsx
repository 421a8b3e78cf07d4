import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { formatPercent } from '../../i18n/formatText';
import { useTheme } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';

const SIZE = 96;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const circleProps = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** A percentage in a ring, for use on the hero gradient. */
export function ScoreRing({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circleProps} stroke={colors.heroShade} />
          <Circle
            {...circleProps}
            stroke={colors.onHero}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <AppText
        variant="title"
        color="onHero"
        align="center"
        allowFontScaling={false}
      >
        {formatPercent(fraction)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
