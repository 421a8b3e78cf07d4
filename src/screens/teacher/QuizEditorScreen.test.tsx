import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import {
  launchSignedIn,
  openClass,
  pressButton,
  pressTab,
} from '../../../dev/fakes/launchApp';
import { createQuiz } from '../../../dev/fakes/quizData';
import { users } from '../../../dev/fakes/seedData';
import type { QuizSummary } from '../../services/generated';

const SAVE_QUIZ_ROUTE = 'PUT /classes/*/quizzes/*';
const DRAFT = { status: 'draft', schedule: undefined } as const;

/** Opens the Schedule step of a quiz that has no attempt, and returns the server. */
async function openScheduleStep(summary: Partial<QuizSummary>) {
  const platform = await createFakePlatform();
  const progress = { attemptCount: 0, missingCount: 3, unmarkedCount: 0 };
  const quiz = createQuiz({ ...summary, progress });
  platform.server.setHandler('GET /classes/*/quizzes', () => ({
    items: [quiz.summary],
  }));
  platform.server.setHandler('GET /quizzes/*', () => quiz);
  await launchSignedIn(platform, users.teacher);
  await openClass();
  await pressTab('Quizzes');
  for (const name of [/^Tajwid/, 'Edit quiz', 'Next', 'Next']) {
    await pressButton(name);
  }
  return platform.server;
}

async function pickOpeningDay(date: string) {
  await pressButton(/^Opening day/);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), date);
}

test('the main button says whether the quiz opens at once', async () => {
  await openScheduleStep(DRAFT);
  expect(screen.getByRole('button', { name: 'Open quiz now' })).toBeEnabled();

  await pickOpeningDay('2027-01-15');

  expect(
    await screen.findByRole('button', { name: 'Schedule quiz' }),
  ).toBeEnabled();
});

test('chosen dates are dropped from a draft only after a confirmation', async () => {
  const server = await openScheduleStep(DRAFT);
  await pickOpeningDay('2027-01-15');

  await pressButton('Save as draft');
  expect(server.listRequests(SAVE_QUIZ_ROUTE)).toEqual([]);
  await pressButton('Save as draft');

  expect(server.listRequests(SAVE_QUIZ_ROUTE)).toHaveLength(1);
});

test('an open quiz cannot become a draft', async () => {
  await openScheduleStep({ status: 'open' });

  expect(screen.getByText('Closing day')).toBeOnTheScreen();
  expect(screen.queryByText('Save as draft')).toBeNull();
});
