import type { PropsWithChildren, Ref } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScrollContentStyle } from './Screen';

interface ScrollBodyProps {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** Scrolling content of bounded length, with the gutter and the gap between cards. */
export function ScrollBody({
  onRefresh,
  ref,
  children,
}: PropsWithChildren<ScrollBodyProps>) {
  const refreshControl = useRefreshControl(onRefresh);
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, { gap: spacing.md }]}
    >
      {children}
    </ScrollView>
  );
}
