import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import {
  type ColorName,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { useDates } from '../../store/DatesContext';
import { createThemedStyles, useTheme } from '../../store/ThemeContext';
import {
  addDays,
  type DateRange,
  getMonthRange,
  isDateInRange,
  listDates,
  listWeeks,
} from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PeriodStepper } from './PeriodStepper';

/** In a narrower window, seven full-size targets fit only if the card extends into the gutter. */
const MIN_INSET_WIDTH = 360;
/** Seven columns cannot stack, so their text stops growing at this scale. */
const MAX_FONT_SCALE = 2;

export interface DayAppearance {
  background?: ColorName;
  color?: ColorName;
  /** Drawn under the day's number. */
  indicator?: ReactNode;
  /** The spoken form of `indicator`. */
  description?: string;
}

interface MonthGridProps {
  month: DateRange;
  selectedDate: string | undefined;
  getDayAppearance: (date: string) => DayAppearance;
  onSelectDate: (date: string) => void;
  onChangeMonth: (month: DateRange) => void;
}

/** A card of one month, whose weeks start on the language's first weekday. `children` go under it. */
export function MonthGrid({
  month,
  selectedDate,
  getDayAppearance,
  onSelectDate,
  onChangeMonth,
  children,
}: PropsWithChildren<MonthGridProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const isNarrow = useWindowDimensions().width < MIN_INSET_WIDTH;
  const weekdayPattern = useIsLargeText() ? 'dd' : 'ddd';
  const weeks = listWeeks(month, dates.language).map(listDates);
  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <PeriodStepper
        title={dates.formatPattern(month.from, t('calendar.monthPattern'))}
        unit="month"
        onPrevious={() => onChangeMonth(getMonthRange(addDays(month.from, -1)))}
        onNext={() => onChangeMonth(getMonthRange(addDays(month.to, 1)))}
      />
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="footnote"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {dates.formatPattern(date, weekdayPattern)}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => (
            <View key={date} style={styles.column}>
              {isDateInRange(date, month) && (
                <DayCell
                  {...getDayAppearance(date)}
                  date={date}
                  isSelected={date === selectedDate}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      {children}
    </Card>
  );
}

function DayCell({
  date,
  isSelected,
  background = 'surface',
  color,
  indicator,
  description,
  onPress,
}: DayAppearance & { date: string; isSelected: boolean; onPress: () => void }) {
  const styles = useStyles();
  const dates = useDates();
  const isLargeText = useIsLargeText();
  const backgroundColor = useTheme().colors[background];
  return (
    <Pressable
      role="button"
      aria-label={[dates.formatLongDate(date), description]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        date === dates.today && styles.today,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.day, { backgroundColor }]}>
        <AppText
          variant={isLargeText ? 'pill' : 'bodyStrong'}
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {dates.formatPattern(date, 'D')}
        </AppText>
        <View style={styles.indicator}>{indicator}</View>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    gap: 0,
  },
  narrowCard: { marginHorizontal: -spacing.md, paddingHorizontal: 0 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: spacing.xs },
  column: { flex: 1 },
  target: {
    minHeight: MIN_TARGET_SIZE,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.control,
  },
  today: { borderColor: colors.borderStrong },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  pressed: { opacity: 0.6 },
  day: {
    flexGrow: 1,
    paddingTop: 7,
    paddingBottom: 2,
    borderRadius: radius.control - 2,
  },
  indicator: {
    minHeight: 13,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
}));
