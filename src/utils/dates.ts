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
