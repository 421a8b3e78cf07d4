import type {
  MarkStatus,
  Register,
  RegisterEntry,
  StatusCounts,
} from '../generated';
import type { LocalMark } from './registerKey';

/** A register as the screen shows it, before the draft. */
export interface RegisterView extends Register {
  /** Whether it is saved, on the server or in this phone's queue. */
  isSaved: boolean;
}

/** Lays `queuedMarks` over the server's marks. A queued default only fills a gap, as on the server. */
export function buildRegisterView(
  register: Register,
  queuedMarks: readonly LocalMark[] | undefined,
): RegisterView {
  const isTaken = register.registerTakenAt !== null;
  if (!queuedMarks) {
    return { ...register, isSaved: isTaken };
  }
  const marksByLearnerId = new Map(
    queuedMarks.map(mark => [mark.learnerId, mark]),
  );
  const entries = register.entries.map(entry => {
    const storedStatus = isTaken ? entry.status : null;
    const mark = marksByLearnerId.get(entry.learnerId);
    return mark && (mark.clientUpdatedAt !== null || storedStatus === null)
      ? { ...entry, status: mark.status, clientUpdatedAt: mark.clientUpdatedAt }
      : { ...entry, status: storedStatus };
  });
  return { ...register, entries, isSaved: true };
}

/** Returns a default mark for each row of a first save, and none for a correction. */
export function listDefaultMarks(view: RegisterView): LocalMark[] {
  return view.isSaved
    ? []
    : view.entries.flatMap(({ learnerId, displayName, status }) =>
        status ? { learnerId, displayName, status, clientUpdatedAt: null } : [],
      );
}

/**
 * Returns `entries` in the positions of `shownEntries`, so that a refresh moves no row under the
 * teacher's finger. New learners go last, and one who has left the roster stays as not marked.
 */
export function keepRowPositions(
  shownEntries: readonly RegisterEntry[],
  entries: readonly RegisterEntry[],
): RegisterEntry[] {
  const entriesByLearnerId = new Map<string, RegisterEntry>(
    shownEntries.map(entry => [entry.learnerId, { ...entry, status: null }]),
  );
  entries.forEach(entry => entriesByLearnerId.set(entry.learnerId, entry));
  return [...entriesByLearnerId.values()];
}

export function countStatuses(
  statuses: readonly (MarkStatus | null)[],
): StatusCounts {
  const counts = { present: 0, absent: 0, late: 0, excused: 0 };
  for (const status of statuses) {
    if (status) {
      counts[status] += 1;
    }
  }
  return counts;
}
