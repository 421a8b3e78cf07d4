import type { MarkStatus, Session } from '../../services/generated';

export interface DailyTotals {
  sessionCount: number;
  registerCount: number;
  absentCount: number;
  /** The share of the marked learners who are present or late. Undefined with no marks. */
  attendancePercent: number | undefined;
}

/** Totals the sessions of `date` that are not cancelled. */
export function computeDailyTotals(
  sessions: Session[],
  date: string,
): DailyTotals {
  const heldSessions = sessions.filter(
    session =>
      session.date === date && session.cancellationReason === undefined,
  );
  const registers = heldSessions.flatMap(({ register }) => register ?? []);
  const countMarks = (status: MarkStatus) =>
    registers.reduce((sum, { counts }) => sum + counts[status], 0);
  const attendedCount = countMarks('present') + countMarks('late');
  const markCount =
    attendedCount + countMarks('absent') + countMarks('excused');
  return {
    sessionCount: heldSessions.length,
    registerCount: registers.length,
    absentCount: countMarks('absent'),
    attendancePercent:
      markCount > 0 ? Math.round((100 * attendedCount) / markCount) : undefined,
  };
}
