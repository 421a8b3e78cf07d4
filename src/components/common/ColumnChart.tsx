import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { createThemedStyles } from '../../store/ThemeContext';
import { SplitRow } from '../layout/SplitRow';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

const MAX_BAR_HEIGHT = 80;

interface ChartColumn {
  category: string;
  value: string | number;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  isHighlighted: boolean;
  /** The accessibility label. */
  label: string;
}

/** Under large text each column becomes a row. */
export function ColumnChart({ columns }: { columns: ChartColumn[] }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const Bar = isLargeText ? HorizontalBar : VerticalBar;
  return (
    <View style={[styles.chart, !isLargeText && styles.columns]}>
      {columns.map(column => (
        <Bar key={column.category} {...column} />
      ))}
    </View>
  );
}

function VerticalBar({
  category,
  value,
  fraction,
  isHighlighted,
  label,
}: ChartColumn) {
  const styles = useStyles();
  const height = fraction * MAX_BAR_HEIGHT;
  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <AppText variant="pill" align="center">
        {value}
      </AppText>
      <View
        style={[styles.bar, isHighlighted && styles.highlighted, { height }]}
      />
      <AppText variant="footnote" color="textMuted" align="center">
        {category}
      </AppText>
    </View>
  );
}

function HorizontalBar({ category, value, fraction, label }: ChartColumn) {
  return (
    <View>
      <SplitRow>
        <AppText variant="footnote" color="textMuted">
          {category}
        </AppText>
        <AppText variant="pill">{value}</AppText>
      </SplitRow>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { rowGap: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  bar: {
    width: 44,
    minHeight: 4,
    alignSelf: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.primaryTint,
  },
  highlighted: { backgroundColor: colors.primary },
}));
