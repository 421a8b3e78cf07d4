import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { joinDetails } from '../../i18n/formatText';
import { listWeeklyRates } from '../../services/attendance';
import type { AttendanceDay } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { createThemedStyles } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { formatRate } from './AttendanceCard';

const MAX_BAR_HEIGHT = 72;

/** Attendance by week, as columns, or as horizontal bars under large text. */
export function WeeklyChart({ days }: { days: AttendanceDay[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const isLargeText = useIsLargeText();
  const bars = listWeeklyRates(days, dates.today, dates.language).map(
    ({ weekStart, rate }) => {
      const date = dates.formatPattern(
        weekStart,
        t('absence.overview.weekPattern'),
      );
      const percent = formatRate(t, rate);
      return {
        date,
        percent,
        fraction: rate ?? 0,
        label: t('absence.overview.weekLabel', { date, percent }),
      };
    },
  );

  if (isLargeText) {
    return bars.map(({ date, percent, fraction, label }) => (
      <View key={date}>
        <AppText variant="footnote" aria-hidden>
          {joinDetails(date, percent)}
        </AppText>
        <ProgressBar label={label} fraction={fraction} />
      </View>
    ));
  }
  return (
    <View style={styles.chart}>
      {bars.map(({ date, percent, fraction, label }, index) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={label}
          style={styles.column}
        >
          <AppText variant="pill" align="center">
            {percent}
          </AppText>
          <View
            style={[
              styles.bar,
              index === bars.length - 1 && styles.currentBar,
              { height: fraction * MAX_BAR_HEIGHT },
            ]}
          />
          <AppText variant="footnote" color="textMuted" align="center">
            {date}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: spacing.xs },
  bar: {
    width: '70%',
    minHeight: 3,
    alignSelf: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.primaryTint,
  },
  currentBar: { backgroundColor: colors.primary },
}));
