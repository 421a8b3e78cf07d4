import type { Session } from '../../services/generated';
import {
  computeAttendanceRate,
  sumStatusCounts,
} from '../../services/attendance';

export interface DailyTotals {
  sessionCount: number;
  registerCount: number;
  absentCount: number;
  attendanceRate: number | undefined;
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
  const counts = sumStatusCounts(registers);
  return {
    sessionCount: heldSessions.length,
    registerCount: registers.length,
    absentCount: counts.absent,
    attendanceRate: computeAttendanceRate(counts),
  };
}
