import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { HeroBackground } from './HeroBackground';

/** A card with the gradient behind its children. */
export function HeroPanel({
  isRow,
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'> & { isRow?: boolean }) {
  return (
    <View style={[styles.panel, isRow && styles.row, style]}>
      <HeroBackground />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
