import { useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { useDirection } from '../../hooks/useLayout';
import { createThemedStyles } from '../../store/ThemeContext';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/**
 * Tabs that scroll sideways and keep the selected one in view. The platforms disagree on the origin
 * of a right-to-left scroll offset, so it always scrolls left to right and is mirrored as a whole.
 */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<
    Partial<Record<Value, LayoutRectangle>>
  >({});
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const mirrorStyle = useDirection() === 'rtl' && styles.mirrored;
  const selectedLayout = layouts[value];

  useEffect(() => {
    if (selectedLayout) {
      const x = selectedLayout.x + (selectedLayout.width - viewportWidth) / 2;
      scrollView.current?.scrollTo({ x: Math.max(0, x) });
    }
  }, [selectedLayout, viewportWidth]);

  const hasHiddenTabs =
    viewportWidth > 0 &&
    contentWidth - viewportWidth - scrollOffset > spacing.xl;
  return (
    <View>
      <View style={[{ direction: 'ltr' }, mirrorStyle]}>
        <ScrollView
          ref={scrollView}
          horizontal
          role="tablist"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={50}
          onScroll={event => setScrollOffset(event.nativeEvent.contentOffset.x)}
          onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
          onContentSizeChange={width => setContentWidth(width)}
          contentContainerStyle={styles.content}
        >
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <PressableScale
                key={option.value}
                role="tab"
                label={option.label}
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setLayouts(previous => ({
                    ...previous,
                    [option.value]: layout,
                  }))
                }
                style={styles.target}
              >
                <View
                  style={[
                    styles.segment,
                    isSelected && styles.selected,
                    mirrorStyle,
                  ]}
                >
                  <AppText
                    variant="label"
                    color={isSelected ? 'onFill' : 'textMuted'}
                    align="center"
                  >
                    {option.label}
                  </AppText>
                </View>
              </PressableScale>
            );
          })}
        </ScrollView>
      </View>
      {hasHiddenTabs && (
        <View style={styles.overflowIndicator}>
          <Icon name="chevron-right" color="textMuted" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mirrored: { transform: [{ scaleX: -1 }] },
  content: { paddingHorizontal: spacing.md },
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  segment: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  selected: { backgroundColor: colors.primary },
  overflowIndicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colors.surface,
    boxShadow: `0 0 8px 4px ${colors.surface}`,
  },
}));
