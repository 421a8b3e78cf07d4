import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { HeroPanel } from '../common/HeroPanel';

/** A gradient card. Large text takes the space of `decoration`. */
export function QuizHero({
  decoration,
  children,
}: PropsWithChildren<{ decoration?: ReactNode }>) {
  const isLargeText = useIsLargeText();
  return (
    <HeroPanel isRow>
      <View style={styles.content}>{children}</View>
      {!isLargeText && decoration && <View aria-hidden>{decoration}</View>}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
