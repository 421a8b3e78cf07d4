import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import { useDates, useNow } from '../../store/DatesContext';
import { addDays, getLocalDate } from '../../utils/dates';

export interface DueState {
  /** "Due today, 18:00" or "Was due Sun 20 Dec". */
  label: string;
  tone: Tone;
  isPast: boolean;
}

export function isPastDue(dueAt: string, now: number): boolean {
  return Date.parse(dueAt) <= now;
}

export function useDueState(dueAt: string): DueState {
  const { t } = useTranslation();
  const dates = useDates();
  const isPast = isPastDue(dueAt, useNow());
  const dueDate = getLocalDate(dueAt, dates.timezone);
  const isToday = dueDate === dates.today;
  const values = {
    date: dates.formatShortDate(dueDate),
    time: dates.formatTime(dueAt),
  };
  if (isPast) {
    return {
      isPast,
      tone: 'neutral',
      label: t(
        isToday ? 'homework.due.earlierToday' : 'homework.due.past',
        values,
      ),
    };
  }
  if (isToday) {
    return { isPast, tone: 'warning', label: t('homework.due.today', values) };
  }
  const isTomorrow = dueDate === addDays(dates.today, 1);
  return {
    isPast,
    tone: 'primary',
    label: t(
      isTomorrow ? 'homework.due.tomorrow' : 'homework.due.later',
      values,
    ),
  };
}
