import { computeAttendanceRate, sumStatusCounts } from './attendance';
import type { Session } from './generated';

/** Totals the sessions of `date` that are not cancelled. */
export function computeDailyTotals(sessions: Session[], date: string) {
  const heldSessions = sessions.filter(
    session =>
      session.date === date && session.cancellationReason === undefined,
  );
  const registers = heldSessions.flatMap(({ register }) => register ?? []);
  const counts = sumStatusCounts(registers);
  return {
    sessionCount: heldSessions.length,
    registerCount: registers.length,
    counts,
    attendanceRate: computeAttendanceRate(counts),
  };
}
