import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: 180, dampingRatio: 0.8 };

interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that springs to 96% while pressed. Reanimated skips the spring under reduced motion. */
export function PressableScale({
  label,
  style,
  ...props
}: PressableScaleProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      onPressIn={() => scale.set(withSpring(0.96, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, scaleStyle]}
      {...props}
    />
  );
}
