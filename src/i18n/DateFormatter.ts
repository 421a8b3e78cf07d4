import i18next, { type TFunction } from 'i18next';
import moment from 'moment';

import {
  addDays,
  getLocalDate,
  getLocalTime,
  type Instant,
} from '../utils/dates';
import { RIGHT_TO_LEFT_MARK } from './formatText';
import { isRightToLeft } from './languages';

/** Formats dates as people say them, in one language, time zone and day. */
export class DateFormatter {
  private readonly t: TFunction;
  private readonly relativeDayNames: Map<string, string>;

  constructor(
    readonly language: string,
    readonly timezone: string,
    readonly today: string,
  ) {
    this.t = i18next.getFixedT(language);
    this.relativeDayNames = new Map<string, string>([
      [addDays(today, -1), this.t('common.dates.yesterday')],
      [today, this.t('common.dates.today')],
      [addDays(today, 1), this.t('common.dates.tomorrow')],
    ]);
  }

  /** Formats `date` with a moment pattern. */
  formatPattern(date: string, pattern: string): string {
    return moment.utc(date).locale(this.language).format(pattern);
  }

  /** "Sat 9 Jan", with the year when more than six months away. */
  formatShortDate(date: string): string {
    const isDistant =
      Math.abs(moment.utc(date).diff(moment.utc(this.today), 'days')) > 183;
    return this.formatPattern(
      date,
      this.t(
        isDistant
          ? 'common.dates.shortPatternWithYear'
          : 'common.dates.shortPattern',
      ),
    );
  }

  /** "Saturday 9 January". */
  formatLongDate(date: string): string {
    return this.formatPattern(date, this.t('common.dates.longPattern'));
  }

  /** "Today", "Yesterday", "Tomorrow" or "Sat 9 Jan". */
  formatDay(date: string): string {
    return this.relativeDayNames.get(date) ?? this.formatShortDate(date);
  }

  /** "Today, Sat 9 Jan" or "Sat 16 Jan". */
  formatDayWithDate(date: string): string {
    return this.joinParts([
      this.relativeDayNames.get(date),
      this.formatShortDate(date),
    ]);
  }

  /** "Sat 9 Jan – Sun 10 Jan", or one day if the dates are the same. */
  formatDateRange(fromDate: string, toDate: string): string {
    return fromDate === toDate
      ? this.formatDayWithDate(fromDate)
      : `${this.formatShortDate(fromDate)} – ${this.formatShortDate(toDate)}`;
  }

  /** "18:00". */
  formatTime(instant: Instant): string {
    return getLocalTime(instant, this.timezone);
  }

  /** "10:00–11:00". */
  formatTimeRange(start: Instant, end: Instant): string {
    const mark = isRightToLeft(this.language) ? RIGHT_TO_LEFT_MARK : '';
    return `${mark}${this.formatTime(start)}–${this.formatTime(end)}`;
  }

  /** "Today, 18:00". */
  formatInstant(instant: Instant): string {
    return this.joinParts([
      this.formatDay(getLocalDate(instant, this.timezone)),
      this.formatTime(instant),
    ]);
  }

  /** "13:30–15:00" within one day, and otherwise "Today, 16:00 – Mon 11 Jan, 14:00". */
  formatPeriod(start: Instant, end: Instant): string {
    return getLocalDate(start, this.timezone) ===
      getLocalDate(end, this.timezone)
      ? this.formatTimeRange(start, end)
      : `${this.formatInstant(start)} – ${this.formatInstant(end)}`;
  }

  /** "Sat, Sun" or "Every day", from ISO weekdays. */
  formatWeekdays(weekdays: readonly number[]): string {
    const names = moment.localeData(this.language).weekdaysShort();
    return weekdays.length === 7
      ? this.t('common.dates.everyDay')
      : this.joinParts(weekdays.map(weekday => names[weekday % 7]));
  }

  private joinParts(parts: (string | undefined)[]): string {
    return parts.filter(Boolean).join(this.t('common.listSeparator'));
  }
}
