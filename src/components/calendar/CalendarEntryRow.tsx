import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import { joinDetails } from '../../i18n/formatText';
import type { CalendarEntry } from '../../services/calendarEntries';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import type { IconName } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { describeSession } from '../register/SessionRow';

export const entryAppearances: Record<
  CalendarEntry['kind'],
  { icon: IconName; tone: Tone }
> = {
  session: { icon: 'school-outline', tone: 'primary' },
  homework: { icon: 'book-open-page-variant-outline', tone: 'warning' },
  quiz: { icon: 'help-box-multiple-outline', tone: 'info' },
  event: { icon: 'mosque-outline', tone: 'success' },
  cancelled: { icon: 'calendar-remove-outline', tone: 'danger' },
};

export function CalendarEntryRow({ entry }: { entry: CalendarEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { role } = useMembership();
  const leading = <IconBox {...entryAppearances[entry.kind]} />;

  if (entry.kind === 'event') {
    const { id, title, startsAt, endsAt } = entry.event;
    return (
      <ListRow
        title={title}
        subtitle={dates.formatPeriod(startsAt, endsAt)}
        leading={leading}
        onPress={() => navigation.navigate('CalendarEvent', { eventId: id })}
      />
    );
  }
  if (entry.kind === 'homework') {
    const { id, title, className, dueAt } = entry.homework;
    return (
      <ListRow
        title={title}
        subtitle={joinDetails(
          t('calendar.homeworkDue', { time: dates.formatTime(dueAt) }),
          className,
        )}
        leading={leading}
        onPress={() =>
          navigation.navigate('HomeworkDetail', { homeworkId: id })
        }
      />
    );
  }
  if (entry.kind === 'quiz') {
    const { id, title, className, closesAt } = entry.quiz;
    return (
      <ListRow
        title={title}
        subtitle={joinDetails(
          t('calendar.quizCloses', { time: dates.formatTime(closesAt) }),
          className,
        )}
        leading={leading}
        onPress={() => navigation.navigate('QuizDetail', { quizId: id })}
      />
    );
  }
  const { classId, className, date, startsAt, endsAt } = entry.session;
  return (
    <ListRow
      title={className}
      subtitle={joinDetails(
        dates.formatTimeRange(startsAt, endsAt),
        describeSession(t, entry.session),
      )}
      leading={leading}
      pill={
        entry.kind === 'cancelled'
          ? { label: t('calendar.kinds.cancelled'), tone: 'danger' }
          : undefined
      }
      onPress={() =>
        role === 'learner'
          ? navigation.navigate('ClassDetail', { classId })
          : navigation.navigate('Register', { classId, date })
      }
    />
  );
}
