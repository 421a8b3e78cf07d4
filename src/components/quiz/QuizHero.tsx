import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { HeroBackground } from '../common/HeroBackground';

/** A gradient card. Large text takes the space of `decoration`. */
export function QuizHero({
  decoration,
  children,
}: PropsWithChildren<{ decoration?: ReactNode }>) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.hero}>
      <HeroBackground />
      <View style={styles.content}>{children}</View>
      {!isLargeText && decoration && <View aria-hidden>{decoration}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
