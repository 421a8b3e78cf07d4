import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useCalendarDays } from '../../hooks/useCalendar';
import type { CalendarEntry } from '../../services/calendarEntries';
import { useDates } from '../../store/DatesContext';
import { useTheme } from '../../store/ThemeContext';
import { getMonthRange, isDateInRange } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { GroupedList } from '../layout/GroupedList';
import { RefreshErrorBanner } from '../layout/QueryContent';
import { Section } from '../layout/Section';
import { SectionQuery } from '../layout/SectionQuery';
import { CalendarEntryRow, entryAppearances } from './CalendarEntryRow';
import { type DayAppearance, MonthGrid } from './MonthGrid';

const ENTRY_KINDS = Object.keys(entryAppearances) as CalendarEntry['kind'][];

/** The month of `selectedDate`, over that date's entries. The grid stays usable while they load or fail. */
export function MonthView({
  selectedDate,
  onSelectDate,
}: {
  selectedDate: string;
  onSelectDate: (date: string) => void;
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const month = getMonthRange(selectedDate);
  const query = useCalendarDays(month);
  const entries = query.data?.get(selectedDate) ?? [];
  const title = dates.formatLongDate(selectedDate);

  function getDayAppearance(date: string): DayAppearance {
    const isSelected = date === selectedDate;
    const kinds = ENTRY_KINDS.filter(kind =>
      query.data?.get(date)?.some(entry => entry.kind === kind),
    );
    return {
      ...(isSelected && { background: 'primary', color: 'onFill' }),
      description: kinds
        .map(kind => t(`calendar.kinds.${kind}`))
        .join(t('common.listSeparator')),
      indicator: kinds.map(kind => (
        <KindDot key={kind} kind={kind} isOnFill={isSelected} />
      )),
    };
  }

  return (
    <>
      {!!query.error && query.data && <RefreshErrorBanner query={query} />}
      <GroupedList
        header={
          <MonthGrid
            month={month}
            selectedDate={selectedDate}
            getDayAppearance={getDayAppearance}
            onSelectDate={onSelectDate}
            onChangeMonth={nextMonth =>
              onSelectDate(
                isDateInRange(dates.today, nextMonth)
                  ? dates.today
                  : nextMonth.from,
              )
            }
          >
            <Legend />
          </MonthGrid>
        }
        sections={[{ title, items: entries }]}
        getKey={entry => entry.key}
        renderItem={entry => <CalendarEntryRow entry={entry} />}
        footer={
          entries.length === 0 && (
            <Section title={title}>
              <SectionQuery query={query}>
                {() => (
                  <RowGroup>
                    <ListRow
                      title={t('calendar.empty.title')}
                      leading={
                        <IconBox icon="calendar-blank-outline" tone="neutral" />
                      }
                    />
                  </RowGroup>
                )}
              </SectionQuery>
            </Section>
          )
        }
        onRefresh={query.refetch}
      />
    </>
  );
}

/** Each kind has its own shape as well as its own colour. */
function KindDot({
  kind,
  isOnFill,
}: {
  kind: CalendarEntry['kind'];
  isOnFill?: boolean;
}) {
  const color =
    useTheme().colors[isOnFill ? 'onFill' : entryAppearances[kind].tone];
  return (
    <View
      style={[
        styles.dot,
        styles[kind],
        kind === 'cancelled'
          ? { borderColor: color }
          : { backgroundColor: color },
      ]}
    />
  );
}

function Legend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {ENTRY_KINDS.map(kind => (
        <View key={kind} style={styles.legendItem}>
          <KindDot kind={kind} />
          <AppText variant="footnote" color="textMuted">
            {t(`calendar.kinds.${kind}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6 },
  session: { borderRadius: radius.round },
  homework: { borderRadius: 1 },
  quiz: { width: 3, height: 8, borderRadius: 1 },
  event: { transform: [{ rotate: '45deg' }] },
  cancelled: { borderRadius: radius.round, borderWidth: 1.5 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    padding: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
