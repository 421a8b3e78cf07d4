import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { IconButton } from '../common/IconButton';

const MAX_SCALE = 6;
const SCALE_STEP = 2;

/** Zooms its content by pinch, double tap or button, and pans it within its edges. */
export function ZoomableView({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  /** In the content's own units, so that zooming keeps the same point in the centre. */
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number) {
    'worklet';
    const hiddenFraction = (1 - 1 / scale.get()) / 2;
    const maxX = size.width * hiddenFraction;
    const maxY = size.height * hiddenFraction;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function animateScale(factor: number) {
    'worklet';
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { x, y } = offset.get();
        offset.set(
          clampOffset(x + changeX / scale.get(), y + changeY / scale.get()),
        );
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(spacing.xxl)
      .onEnd(() => animateScale(scale.get() > 1 ? 1 / MAX_SCALE : SCALE_STEP)),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return {
      transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }],
    };
  });

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          style={styles.viewport}
        >
          <Animated.View style={[styles.fill, transformStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon="magnify-minus-outline"
          label={t('homework.photos.zoomOut')}
          color="primary"
          background="primaryTint"
          onPress={() => animateScale(1 / SCALE_STEP)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('homework.photos.zoomIn')}
          color="primary"
          background="primaryTint"
          onPress={() => animateScale(SCALE_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  buttons: {
    position: 'absolute',
    top: spacing.md,
    end: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
