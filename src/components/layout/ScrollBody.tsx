import {
  createContext,
  type PropsWithChildren,
  type RefObject,
  useCallback,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScrollContentStyle } from './Screen';

const SCROLL_EVENT_INTERVAL_MS = 50;

/** Scrolls the enclosing `ScrollBody` just far enough to show one of its descendants. */
export const ScrollToViewContext = createContext<
  ((view: View | null) => void) | undefined
>(undefined);

interface ScrollBodyProps {
  onRefresh?: () => Promise<unknown>;
  ref?: RefObject<ScrollView | null>;
}

/** Scrolling content of bounded length, with the gutter and the gap between cards. */
export function ScrollBody({
  onRefresh,
  ref,
  children,
}: PropsWithChildren<ScrollBodyProps>) {
  const refreshControl = useRefreshControl(onRefresh);
  const contentStyle = useScrollContentStyle();
  const defaultRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? defaultRef;
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const scrollToView = useCallback(
    (view: View | null) => {
      if (contentRef.current) {
        view?.measureLayout(contentRef.current, (_x, y, _width, height) => {
          const { offset, height: viewportHeight } = viewport.current;
          const minOffset = y + height + spacing.lg - viewportHeight;
          scrollRef.current?.scrollTo({
            y: Math.min(y - spacing.lg, Math.max(minOffset, offset)),
          });
        });
      }
    },
    [scrollRef],
  );
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[contentStyle, styles.content]}
      >
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { gap: spacing.md },
});
