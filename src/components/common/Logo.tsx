import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../store/ThemeContext';

/** The pointed arch with a check mark, for use on the hero gradient. */
export function Logo({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={height * 0.8} height={height} viewBox="0 0 48 60">
      <Path
        d="M24 0C20 8 0 13 0 30v26a4 4 0 0 0 4 4h40a4 4 0 0 0 4-4V30C48 13 28 8 24 0Z"
        fill={colors.onHero}
      />
      <Path
        d="m12.5 38 8 8 15.5-17"
        fill="none"
        stroke={colors.heroStart}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
