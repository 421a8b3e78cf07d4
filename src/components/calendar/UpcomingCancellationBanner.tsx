import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSessions } from '../../hooks/useSessions';
import { joinDetails } from '../../i18n/formatText';
import { useDates } from '../../store/DatesContext';
import { addDays, isDateInRange } from '../../utils/dates';
import { Banner } from '../common/Banner';

/** Announces the first date in the coming week with a cancelled session. Home lists today's itself. */
export function UpcomingCancellationBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const week = { from: addDays(dates.today, 1), to: addDays(dates.today, 7) };
  const [first, second] =
    useSessions().data?.filter(
      ({ state, date }) => state === 'cancelled' && isDateInRange(date, week),
    ) ?? [];
  if (!first) {
    return null;
  }
  const hasSeveral = second?.date === first.date;
  return (
    <Banner
      isInset
      tone="warning"
      icon="calendar-remove-outline"
      title={t(
        hasSeveral
          ? 'calendar.cancellations.severalUpcoming'
          : 'calendar.cancellations.oneUpcoming',
        { date: dates.formatDay(first.date) },
      )}
      message={joinDetails(
        !hasSeveral && first.className,
        first.cancellationReason,
      )}
      onPress={() => navigation.navigate('Calendar', { date: first.date })}
    />
  );
}
