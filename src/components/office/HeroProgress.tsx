import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

interface HeroProgressProps {
  doneCount: number;
  totalCount: number;
  label: string;
}

/** "5 of 7 registers received" over a bar, inside a `HeroCard`. */
export function HeroProgress({
  doneCount,
  totalCount,
  label,
}: HeroProgressProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <View style={styles.figure}>
        <AppText variant="display" color="onHero">
          {t('office.progress', { done: doneCount, total: totalCount })}
        </AppText>
        <AppText variant="caption" color="onHeroMuted">
          {label}
        </AppText>
      </View>
      <ProgressBar
        tone="onHero"
        label={label}
        fraction={doneCount / totalCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
