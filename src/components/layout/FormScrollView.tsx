import {
  createContext,
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';

import { spacing } from '../../constants/theme';

const SCROLL_EVENT_INTERVAL_MS = 50;

/** Scrolls the enclosing `FormScrollView` just far enough to show one of its descendants. */
export const ScrollToViewContext = createContext<
  ((view: View | null) => void) | undefined
>(undefined);

/** A scroll view in which a field can scroll itself above the keyboard. */
export function FormScrollView({
  ref,
  contentContainerStyle,
  onLayout,
  onScroll,
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current!, []);
  const scrollToView = useCallback((view: View | null) => {
    if (contentRef.current) {
      view?.measureLayout(contentRef.current, (_x, y, _width, height) => {
        const { offset, height: viewportHeight } = viewport.current;
        const minOffset = y + height + spacing.lg - viewportHeight;
        scrollRef.current?.scrollTo({
          y: Math.min(y - spacing.lg, Math.max(minOffset, offset)),
        });
      });
    }
  }, []);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      {...props}
      ref={scrollRef}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        onLayout?.(event);
      }}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

/** The `renderScrollComponent` of a list that may hold fields. */
export function renderFormScrollView(props: ScrollViewProps) {
  return <FormScrollView {...props} />;
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
