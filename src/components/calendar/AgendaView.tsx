import { useTranslation } from 'react-i18next';

import { useCalendarDays } from '../../hooks/useCalendar';
import { useDates } from '../../store/DatesContext';
import { addDays } from '../../utils/dates';
import { IconNote } from '../common/IconNote';
import { GroupedList } from '../layout/GroupedList';
import { QueryContent } from '../layout/QueryContent';
import { CalendarEntryRow } from './CalendarEntryRow';

const AGENDA_DAY_COUNT = 60;

export function AgendaView() {
  const { t } = useTranslation();
  const dates = useDates();
  const lastDate = addDays(dates.today, AGENDA_DAY_COUNT);
  const query = useCalendarDays({ from: dates.today, to: lastDate });
  return (
    <QueryContent query={query}>
      {days => (
        <GroupedList
          sections={[...days].map(([date, items]) => ({
            title: dates.formatDayWithDate(date),
            items,
          }))}
          getKey={entry => entry.key}
          renderItem={entry => <CalendarEntryRow entry={entry} />}
          emptyState={{
            icon: 'calendar-blank-outline',
            title: t('calendar.empty.title'),
            message: t('calendar.empty.message'),
          }}
          footer={
            <IconNote
              icon="calendar-month-outline"
              text={t('calendar.agendaEnd', {
                date: dates.formatShortDate(lastDate),
              })}
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryContent>
  );
}
