import { randomUUID } from 'node:crypto';

import type {
  Quiz,
  QuizQuestion,
  QuizSummary,
} from '../../src/services/generated';
import { quranClass, START_TIME } from './seedData';

export const QUIZ_DURATION_MS = 60_000;

function createFreeTextQuestion(prompt: string): QuizQuestion {
  return { id: randomUUID(), type: 'free', prompt, options: [], points: 4 };
}

/** Returns a learner's view of a one-question quiz that is open for `QUIZ_DURATION_MS` from the test's start. */
export function createQuiz(summary: Partial<QuizSummary> = {}): Quiz {
  return {
    summary: {
      id: randomUUID(),
      classId: quranClass.id,
      className: quranClass.name,
      title: 'Tajwid',
      status: 'open',
      schedule: {
        opensAt: START_TIME,
        closesAt: new Date(
          Date.parse(START_TIME) + QUIZ_DURATION_MS,
        ).toISOString(),
      },
      questionCount: 1,
      totalPoints: 4,
      ...summary,
    },
    instructions: '',
    questions: [createFreeTextQuestion('What does tajwid mean?')],
  };
}
