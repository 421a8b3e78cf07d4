import type {
  ClassSnapshot,
  Register,
  RegisterEntry,
  ReportStatus,
} from '../generated';

/**
 * Returns the register that the server would have returned for `date` when it read `snapshot`, or
 * undefined if `date` precedes the snapshot.
 */
export function buildRegisterFromSnapshot(
  snapshot: ClassSnapshot,
  date: string,
): Register | undefined {
  if (date < snapshot.fromDate) {
    return undefined;
  }
  const taken = snapshot.registers.find(register => register.date === date);
  const marks = new Map(taken?.marks.map(mark => [mark.learnerId, mark]));
  const reportStatuses = findReportStatuses(snapshot, date);
  const enrolledIds = new Set(
    snapshot.enrolments
      .filter(
        ({ startsOn, endsOn = date }) => startsOn <= date && date <= endsOn,
      )
      .map(({ learnerId }) => learnerId),
  );

  const entries = snapshot.learners
    .filter(
      ({ learnerId }) => enrolledIds.has(learnerId) || marks.has(learnerId),
    )
    .map((learner): RegisterEntry => {
      const mark = marks.get(learner.learnerId);
      const reportStatus = reportStatuses.get(learner.learnerId);
      const defaultStatus = reportStatus === 'approved' ? 'excused' : 'present';
      return {
        ...learner,
        reportStatus,
        status: taken ? (mark?.status ?? null) : defaultStatus,
        clientUpdatedAt: mark?.clientUpdatedAt ?? null,
      };
    });
  return {
    registerTakenAt: taken?.registerTakenAt ?? null,
    takenBy: taken?.takenBy ?? null,
    entries,
    readAt: snapshot.readAt,
  };
}

function findReportStatuses(
  snapshot: ClassSnapshot,
  date: string,
): Map<string, ReportStatus> {
  const statuses = new Map<string, ReportStatus>();
  for (const { learnerId, fromDate, toDate, status } of snapshot.reports) {
    if (fromDate <= date && date <= toDate && !statuses.has(learnerId)) {
      statuses.set(learnerId, status);
    }
  }
  return statuses;
}

/** Returns the register of `date` from whichever of the two sources the server read later. */
export function selectLatestRegister(
  register: Register | undefined,
  snapshot: ClassSnapshot | undefined,
  date: string,
): Register | undefined {
  if (
    !snapshot ||
    (register && Date.parse(register.readAt) >= Date.parse(snapshot.readAt))
  ) {
    return register;
  }
  return buildRegisterFromSnapshot(snapshot, date) ?? register;
}
