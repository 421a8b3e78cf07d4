import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../store/ThemeContext';
import { PulseView } from '../animations/PulseView';
import { RowGroup } from './Card';

/** The pulsing page that holds `SkeletonBlock` and `SkeletonRows`. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <PulseView
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.page}
    >
      {children}
    </PulseView>
  );
}

export function SkeletonBlock({
  width,
  height,
}: {
  width?: DimensionValue;
  height: number;
}) {
  const backgroundColor = useTheme().colors.border;
  const borderRadius = height > 60 ? radius.card : radius.control;
  return <View style={{ width, height, borderRadius, backgroundColor }} />;
}

export function SkeletonRows({ rowCount }: { rowCount: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={44} height={44} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="35%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

/** The shape of a page that starts with a large card. */
export function DetailSkeleton() {
  return (
    <>
      <SkeletonBlock height={150} />
      <SkeletonRows rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', padding: spacing.lg, gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
