import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/formatText';
import type { TrackedSession } from '../../services/register/sessionStates';
import { useDates } from '../../store/DatesContext';
import { addDays, isDateInRange } from '../../utils/dates';
import { Banner } from '../common/Banner';

/** One banner for each reason among the coming week's cancelled sessions. Home lists today's itself. */
export function UpcomingCancellations({
  sessions,
}: {
  sessions: TrackedSession[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const week = { from: addDays(dates.today, 1), to: addDays(dates.today, 7) };
  const cancelled = sessions.filter(
    ({ state, date }) => state === 'cancelled' && isDateInRange(date, week),
  );
  const reasons = new Set(cancelled.map(session => session.cancellationReason));

  return [...reasons].map(reason => {
    const group = cancelled.filter(
      session => session.cancellationReason === reason,
    );
    const { date, classId, className } = group[0]!;
    const isOneClass = group.every(session => session.classId === classId);
    return (
      <Banner
        key={reason}
        isInset
        tone="warning"
        icon="calendar-remove-outline"
        title={t(
          group.length > 1
            ? 'calendar.cancellations.severalUpcoming'
            : 'calendar.cancellations.oneUpcoming',
          { date: dates.formatDateRange(date, group.at(-1)!.date) },
        )}
        message={joinDetails(isOneClass && className, reason)}
        onPress={() => navigation.navigate('Calendar', { date })}
      />
    );
  });
}
