import type { Session } from '../generated';
import type { RegisterKey } from './registerKey';
import type { QueuedRegister } from './RegisterQueue';

/** A session counts as current this long before it starts, while the class arrives. */
const ARRIVAL_PERIOD_MS = 15 * 60_000;

type SessionTiming = 'upcoming' | 'current' | 'past';

/** The states up to `draft` exist only on this phone. A timing means that no register is taken. */
export type SessionState =
  'rejected' | 'queued' | 'draft' | 'taken' | 'cancelled' | SessionTiming;

export interface TrackedSession extends Session {
  state: SessionState;
}

/** One membership's registers that the server does not have yet. */
export interface LocalRegisters {
  queued: readonly QueuedRegister[];
  drafts: readonly RegisterKey[];
}

type SessionKey = Pick<Session, 'classId' | 'date'>;

export function getLocalState(
  { classId, date }: SessionKey,
  local: LocalRegisters,
): SessionState | undefined {
  const isMatch = (key: SessionKey) =>
    key.classId === classId && key.date === date;
  const queued = local.queued.find(isMatch);
  if (queued?.rejectionCode) {
    return 'rejected';
  }
  if (local.drafts.some(isMatch)) {
    return 'draft';
  }
  return queued && 'queued';
}

export function getServerState(session: Session, now: number): SessionState {
  if (session.register) {
    return 'taken';
  }
  return session.cancellationReason === undefined
    ? getSessionTiming(session, now)
    : 'cancelled';
}

export function getSessionTiming(session: Session, now: number): SessionTiming {
  if (now < Date.parse(session.startsAt) - ARRIVAL_PERIOD_MS) {
    return 'upcoming';
  }
  return now < Date.parse(session.endsAt) ? 'current' : 'past';
}

/** Returns the session whose register is due: one in progress, or else the earliest unsaved one. */
export function findDueSession(
  todaysSessions: readonly TrackedSession[],
  now: number,
): TrackedSession | undefined {
  const unsaved = todaysSessions.filter(({ state }) =>
    ['draft', 'upcoming', 'current', 'past'].includes(state),
  );
  return (
    unsaved.find(session => getSessionTiming(session, now) === 'current') ??
    unsaved[0]
  );
}
