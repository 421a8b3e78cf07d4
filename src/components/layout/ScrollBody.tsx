import { type PropsWithChildren, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { FormScrollView } from './FormScrollView';
import { useScrollContentStyle } from './Screen';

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
  return (
    <FormScrollView
      ref={ref}
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, styles.content]}
    >
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
