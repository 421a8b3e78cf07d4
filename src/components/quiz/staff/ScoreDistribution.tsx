import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useLayout';
import { computeDistribution } from '../../../services/quiz/distribution';
import { createThemedStyles } from '../../../store/ThemeContext';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { ProgressBar } from '../../common/ProgressBar';
import { SplitRow } from '../SplitRow';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 88;

/** A column chart of learners by score. Under large text each column becomes a row. */
export function ScoreDistribution({
  scores,
  totalPoints,
}: {
  scores: number[];
  totalPoints: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const bins = computeDistribution(scores, totalPoints);
  const maxCount = Math.max(...bins.map(({ count }) => count));
  const Bin = isLargeText ? BinRow : BinColumn;
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('quiz.results.distribution')}
      </AppText>
      <View style={[styles.bins, !isLargeText && styles.columns]}>
        {bins.map(({ fromPercent, toPercent, count }) => {
          const range = t('quiz.percent', {
            number: `${fromPercent}–${toPercent}`,
          });
          return (
            <Bin
              key={range}
              range={range}
              count={count}
              fraction={count / maxCount}
              label={`${range}, ${t('common.learnerCount', { count })}`}
            />
          );
        })}
      </View>
    </Card>
  );
}

interface BinProps {
  range: string;
  count: number;
  /** The count relative to the largest bin's. */
  fraction: number;
  /** The accessibility label. */
  label: string;
}

function BinColumn({ range, count, fraction, label }: BinProps) {
  const styles = useStyles();
  const height = Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT);
  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <AppText variant="pill" align="center">
        {count}
      </AppText>
      <View
        style={[styles.bar, fraction === 1 && styles.tallestBar, { height }]}
      />
      <AppText variant="footnote" color="textMuted" align="center">
        {range}
      </AppText>
    </View>
  );
}

function BinRow({ range, count, fraction, label }: BinProps) {
  return (
    <View>
      <SplitRow>
        <AppText variant="footnote" color="textMuted">
          {range}
        </AppText>
        <AppText variant="pill">{count}</AppText>
      </SplitRow>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bins: { rowGap: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flexGrow: 1, gap: spacing.xs },
  bar: {
    width: 44,
    alignSelf: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.primaryTint,
  },
  tallestBar: { backgroundColor: colors.primary },
}));
