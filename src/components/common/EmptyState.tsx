import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing, type Tone } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { useTheme } from '../../store/ThemeContext';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { buildStarPath } from './starPath';

const STAR_SIZE = 148;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Centres itself in a `ScrollBody` or a list. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  children,
}: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {!isLargeText && <Star icon={icon} tone={tone} />}
      <AppText
        variant="title"
        align="center"
        role="heading"
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

function Star({ icon, tone }: { icon: IconName; tone: Tone }) {
  const color = useTheme().colors[tone];
  return (
    <View aria-hidden style={styles.star}>
      <Svg width={STAR_SIZE} height={STAR_SIZE} style={StyleSheet.absoluteFill}>
        <Path
          d={buildStarPath(STAR_SIZE / 2, 72)}
          fill="none"
          stroke={color}
          strokeOpacity={0.25}
        />
        <Path
          d={buildStarPath(STAR_SIZE / 2, 60)}
          fill={color}
          fillOpacity={0.12}
        />
      </Svg>
      <Icon name={icon} color={tone} size={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  star: {
    width: STAR_SIZE,
    height: STAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { alignSelf: 'stretch' },
  action: { marginTop: spacing.sm, maxWidth: '100%' },
});
