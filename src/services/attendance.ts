import { MARK_STATUSES } from '../constants/markStatuses';
import { addDays, isDateInRange, listWeeks } from '../utils/dates';
import type {
  AttendanceDay,
  NewAbsenceReport,
  StatusCounts,
} from './generated';

const CHART_WEEK_COUNT = 5;

export function sumStatusCounts(
  items: readonly { counts: StatusCounts }[],
): StatusCounts {
  const totals = { present: 0, absent: 0, late: 0, excused: 0 };
  for (const { counts } of items) {
    MARK_STATUSES.forEach(status => (totals[status] += counts[status]));
  }
  return totals;
}

export function countMarks(counts: StatusCounts): number {
  return counts.present + counts.late + counts.absent + counts.excused;
}

/** Returns the fraction of marks that are present or late, or undefined with no marks. */
export function computeAttendanceRate(
  counts: StatusCounts,
): number | undefined {
  const markCount = countMarks(counts);
  return markCount === 0
    ? undefined
    : (counts.present + counts.late) / markCount;
}

/** Returns the attendance rate of the four weeks before today's, and then of today's. */
export function listWeeklyRates(
  days: readonly AttendanceDay[],
  today: string,
  language: string,
) {
  const from = addDays(today, -7 * (CHART_WEEK_COUNT - 1));
  return listWeeks({ from, to: today }, language).map(week => ({
    weekStart: week.from,
    rate: computeAttendanceRate(
      sumStatusCounts(days.filter(({ date }) => isDateInRange(date, week))),
    ),
  }));
}

type ReportPeriod = Pick<NewAbsenceReport, 'kind' | 'fromDate' | 'toDate'>;

/**
 * Returns the one or two reports that cover a range, since an explanation cannot end after today and
 * a notice cannot start before it. Today alone fits both, and takes `kindForToday`.
 */
export function splitReportPeriod(
  { fromDate, toDate }: Omit<ReportPeriod, 'kind'>,
  today: string,
  kindForToday: ReportPeriod['kind'],
): [ReportPeriod, ...ReportPeriod[]] {
  if (fromDate === today && toDate === today) {
    return [{ kind: kindForToday, fromDate, toDate }];
  }
  if (fromDate < today && toDate > today) {
    return [
      { kind: 'explanation', fromDate, toDate: addDays(today, -1) },
      { kind: 'notice', fromDate: today, toDate },
    ];
  }
  return [
    { kind: fromDate < today ? 'explanation' : 'notice', fromDate, toDate },
  ];
}
