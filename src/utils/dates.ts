import moment from 'moment-timezone';

// A date is a 'YYYY-MM-DD' string and a time is 'HH:mm', both in the masjid's time zone.
// Dates compare correctly as strings. Instants do not: parse them first.
export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

export function getLocalDate(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format(DATE_FORMAT);
}

export function getLocalTime(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format(TIME_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns the ISO timestamp at which the clocks in `timezone` show `time` on `date`. */
export function getInstant(
  date: string,
  time: string,
  timezone: string,
): string {
  return moment.tz(`${date}T${time}`, timezone).toISOString();
}

/** An inclusive range of dates. */
export interface DateRange {
  from: string;
  to: string;
}

export function getMonthRange(date: string): DateRange {
  return {
    from: moment.utc(date).startOf('month').format(DATE_FORMAT),
    to: moment.utc(date).endOf('month').format(DATE_FORMAT),
  };
}

export function listDates({ from, to }: DateRange): string[] {
  const length = moment.utc(to).diff(moment.utc(from), 'days') + 1;
  return Array.from({ length }, (_, index) => addDays(from, index));
}

/** Returns the week that contains `date`. `language` decides which weekday comes first. */
function getWeekRange(date: string, language: string): DateRange {
  const from = addDays(date, -moment.utc(date).locale(language).weekday());
  return { from, to: addDays(from, 6) };
}

export function isDateInRange(date: string, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

/** Returns the whole weeks that overlap `range`. */
export function listWeeks(range: DateRange, language: string): DateRange[] {
  const { from } = getWeekRange(range.from, language);
  return listDates({ from, to: range.to })
    .filter((_, index) => index % 7 === 0)
    .map(date => getWeekRange(date, language));
}
