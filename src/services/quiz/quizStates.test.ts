import { createQuiz, QUIZ_DURATION_MS } from '../../../dev/fakes/quizData';
import { START_TIME } from '../../../dev/fakes/seedData';
import type { QuizSummary } from '../generated';
import { getRefetchDelay, isActionable } from './quizStates';

const ownAttempt = { id: 'attempt', submittedAt: START_TIME };
const progress = { attemptCount: 1, missingCount: 0, unmarkedCount: 0 };

test.each<[Partial<QuizSummary>, boolean]>([
  [{ status: 'scheduled' }, false],
  [{ status: 'open' }, true],
  [{ status: 'open', ownAttempt }, false],
  [{ status: 'released', ownAttempt }, true],
  [{ status: 'released' }, false],
  [{ status: 'open', progress }, false],
  [{ status: 'open', progress: { ...progress, unmarkedCount: 1 } }, true],
  [{ status: 'closed', progress }, true],
  [{ status: 'closed', progress: { ...progress, attemptCount: 0 } }, false],
  [{ status: 'released', progress }, false],
])('isActionable of %j is %s', (summary, expected) => {
  expect(isActionable(createQuiz(summary).summary)).toBe(expected);
});

test.each([
  ['scheduled', -10_000, 10_000],
  ['open', 0, QUIZ_DURATION_MS],
  ['open', 2 * QUIZ_DURATION_MS, 3_000],
  ['scheduled', -(2 ** 32), 3_600_000],
  ['closed', 2 * QUIZ_DURATION_MS, false],
] as const)(
  'the refetch delay of a quiz that is %s at %d ms is %s',
  (status, offsetMs, expected) => {
    expect(
      getRefetchDelay(
        [createQuiz({ status }).summary],
        Date.parse(START_TIME) + offsetMs,
      ),
    ).toBe(expected);
  },
);
