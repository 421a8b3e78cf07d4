import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Pattern,
  Rect,
  Stop,
} from 'react-native-svg';

import { useDirection } from '../../hooks/useLayout';
import { useTheme } from '../../store/ThemeContext';
import { buildStarPath } from './starPath';

const TILE_SIZE = 56;
const STAR_PATH = buildStarPath(TILE_SIZE / 2, 21);

/** Fills its parent with the gradient, and a star pattern that fades out behind the start of the text. */
export function HeroBackground() {
  const { colors } = useTheme();
  const id = useId().replace(/\W/g, '');
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scaleX = useDirection() === 'rtl' ? -1 : 1;
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.heroStart, transform: [{ scaleX }] },
      ]}
    >
      <Svg {...size}>
        <Defs>
          <Pattern
            id={`${id}stars`}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={STAR_PATH}
              fill={colors.onHero}
              fillOpacity={0.06}
              stroke={colors.onHero}
              strokeOpacity={0.16}
            />
            <Circle
              cx={TILE_SIZE / 2}
              cy={TILE_SIZE / 2}
              r={6}
              fill={colors.onHero}
              fillOpacity={0.1}
            />
          </Pattern>
          <LinearGradient id={`${id}gradient`} x1="0" y1="0.2" x2="1" y2="0.8">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="1" stopColor={colors.heroStart} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect {...size} fill={colors.heroEnd} />
        <Rect {...size} fill={`url(#${id}stars)`} />
        <Rect {...size} fill={`url(#${id}gradient)`} />
      </Svg>
    </View>
  );
}
