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

/** Scrolls the enclosing `ScrollBody` to one of its descendants. */
export const ScrollToViewContext = createContext<
  ((view: View) => void) | undefined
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
  const scrollToView = useCallback(
    (view: View) => {
      if (contentRef.current) {
        view.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y: y - spacing.lg }),
        );
      }
    },
    [scrollRef],
  );
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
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
