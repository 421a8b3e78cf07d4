import { isDateInRange } from '../utils/dates';
import type { Session } from './generated';

function groupSessions(
  sessions: Session[],
  key: 'cancellationReason' | 'classId',
): Session[][] {
  const values = new Set(sessions.map(session => session[key]));
  return [...values].map(value =>
    sessions.filter(session => session[key] === value),
  );
}

const isCancelled = (session: Session) =>
  session.cancellationReason !== undefined;

/** Returns whether all of `sessions` are cancelled between the first and last date of `group`. */
function isRangeCancelled(group: Session[], sessions: Session[]): boolean {
  const range = { from: group[0]!.date, to: group.at(-1)!.date };
  return sessions
    .filter(({ date }) => isDateInRange(date, range))
    .every(isCancelled);
}

/**
 * Groups the cancelled ones of `sessions`, which are in date order, by reason. A group's date range
 * holds no running session: of any class, or of its own if it has only one class.
 */
export function groupCancellations(sessions: Session[]): Session[][] {
  function splitClassGroup(group: Session[]): Session[][] {
    const classSessions = sessions.filter(
      ({ classId }) => classId === group[0]!.classId,
    );
    return isRangeCancelled(group, classSessions)
      ? [group]
      : group.map(session => [session]);
  }
  return groupSessions(
    sessions.filter(isCancelled),
    'cancellationReason',
  ).flatMap(group =>
    isRangeCancelled(group, sessions)
      ? [group]
      : groupSessions(group, 'classId').flatMap(splitClassGroup),
  );
}
