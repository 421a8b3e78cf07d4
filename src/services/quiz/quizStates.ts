import type { QuizStatus, QuizSummary } from '../generated';

/** A quiz's status, refined by what the member has to do about it. */
export type QuizState =
  | QuizStatus
  | 'unmarked'
  | 'releasable'
  | 'untaken'
  | 'submitted'
  | 'scored'
  | 'missed';

const MIN_REFETCH_DELAY_MS = 3_000;
const MAX_REFETCH_DELAY_MS = 3_600_000;

export function getQuizState({
  status,
  progress,
  ownAttempt,
}: QuizSummary): QuizState {
  if (progress) {
    if (progress.unmarkedCount > 0) {
      return 'unmarked';
    }
    return status === 'closed' && progress.attemptCount > 0
      ? 'releasable'
      : status;
  }
  if (ownAttempt) {
    return status === 'released' ? 'scored' : 'submitted';
  }
  if (status === 'scheduled') {
    return status;
  }
  return status === 'open' ? 'untaken' : 'missed';
}

export function isActionable(quiz: QuizSummary): boolean {
  return ['unmarked', 'releasable', 'untaken', 'scored'].includes(
    getQuizState(quiz),
  );
}

export function hasOpened({ status }: QuizSummary): boolean {
  return status !== 'draft' && status !== 'scheduled';
}

/** Returns the milliseconds until the server's clock next changes a status of `quizzes`, or false if it never will. */
export function getRefetchDelay(
  quizzes: readonly QuizSummary[],
  now: number,
): number | false {
  const delays = quizzes.flatMap(({ status, schedule }) =>
    schedule && (status === 'scheduled' || status === 'open')
      ? Date.parse(status === 'open' ? schedule.closesAt : schedule.opensAt) -
        now
      : [],
  );
  return (
    delays.length > 0 &&
    Math.max(MIN_REFETCH_DELAY_MS, Math.min(MAX_REFETCH_DELAY_MS, ...delays))
  );
}
