import {
  type DateRange,
  getLocalDate,
  isDateInRange,
  listDates,
} from '../utils/dates';
import type {
  Calendar,
  CalendarEvent,
  CalendarHomework,
  CalendarQuiz,
  Session,
} from './generated';

/** One row of one date. An event has an entry on each date that it spans. */
export type CalendarEntry = { key: string; date: string; instant: string } & (
  | { kind: 'session' | 'cancelled'; session: Session }
  | { kind: 'homework'; homework: CalendarHomework }
  | { kind: 'quiz'; quiz: CalendarQuiz }
  | { kind: 'event'; event: CalendarEvent }
);

/** Every date of a range in order, each with its entries by time. */
export type CalendarDays = Map<string, CalendarEntry[]>;

/** Returns a calendar of only `sessions`, or undefined if none of them is in `range`. */
export function buildCachedCalendar(
  sessions: Session[],
  range: DateRange,
): Calendar | undefined {
  return sessions.some(({ date }) => isDateInRange(date, range))
    ? { sessions, homework: [], quizzes: [], events: [] }
    : undefined;
}

export function groupEntriesByDate(
  calendar: Calendar,
  range: DateRange,
  timezone: string,
): CalendarDays {
  const days: CalendarDays = new Map(listDates(range).map(date => [date, []]));
  const entries = [
    ...calendar.sessions.map(buildSessionEntry),
    ...calendar.homework.map(homework =>
      buildHomeworkEntry(homework, timezone),
    ),
    ...calendar.quizzes.map(quiz => buildQuizEntry(quiz, timezone)),
    ...calendar.events.flatMap(event => buildEventEntries(event, timezone)),
  ];
  entries.sort((a, b) => Date.parse(a.instant) - Date.parse(b.instant));
  for (const entry of entries) {
    days.get(entry.date)?.push(entry);
  }
  return days;
}

function buildSessionEntry(session: Session): CalendarEntry {
  return {
    kind: session.cancellationReason === undefined ? 'session' : 'cancelled',
    key: `${session.classId}/${session.date}`,
    date: session.date,
    instant: session.startsAt,
    session,
  };
}

function buildHomeworkEntry(
  homework: CalendarHomework,
  timezone: string,
): CalendarEntry {
  return {
    kind: 'homework',
    key: homework.id,
    date: getLocalDate(homework.dueAt, timezone),
    instant: homework.dueAt,
    homework,
  };
}

function buildQuizEntry(quiz: CalendarQuiz, timezone: string): CalendarEntry {
  return {
    kind: 'quiz',
    key: quiz.id,
    date: getLocalDate(quiz.closesAt, timezone),
    instant: quiz.closesAt,
    quiz,
  };
}

function buildEventEntries(
  event: CalendarEvent,
  timezone: string,
): CalendarEntry[] {
  // An event that ends at midnight is not on the next date.
  const lastInstant = Math.max(
    Date.parse(event.startsAt),
    Date.parse(event.endsAt) - 1,
  );
  const from = getLocalDate(event.startsAt, timezone);
  return listDates({ from, to: getLocalDate(lastInstant, timezone) }).map(
    date => ({
      kind: 'event',
      key: `${event.id}/${date}`,
      date,
      instant: event.startsAt,
      event,
    }),
  );
}
