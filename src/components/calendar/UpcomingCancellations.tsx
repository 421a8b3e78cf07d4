import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/formatText';
import { groupCancellations } from '../../services/cancellationGroups';
import type { TrackedSession } from '../../services/register/sessionStates';
import { useDates } from '../../store/DatesContext';
import { addDays, isDateInRange } from '../../utils/dates';
import { Banner } from '../common/Banner';

/** Banners for the coming week's cancelled sessions. Home lists today's itself. */
export function UpcomingCancellations({
  sessions,
}: {
  sessions: TrackedSession[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const week = { from: addDays(dates.today, 1), to: addDays(dates.today, 7) };
  const groups = groupCancellations(
    sessions.filter(({ date }) => isDateInRange(date, week)),
  );

  return groups.map(group => {
    const { date, classId, className, cancellationReason } = group[0]!;
    const isOneClass = group.every(session => session.classId === classId);
    return (
      <Banner
        key={`${classId}/${date}`}
        isInset
        tone="warning"
        icon="calendar-remove-outline"
        title={t(
          group.length > 1
            ? 'calendar.cancellations.severalUpcoming'
            : 'calendar.cancellations.oneUpcoming',
          { date: dates.formatDateRange(date, group.at(-1)!.date) },
        )}
        message={joinDetails(isOneClass && className, cancellationReason)}
        onPress={() => navigation.navigate('Calendar', { date })}
      />
    );
  });
}
