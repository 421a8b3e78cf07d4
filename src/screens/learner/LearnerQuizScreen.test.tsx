import { fireEvent, screen } from '@testing-library/react-native';

import {
  createFakePlatform,
  type FakePlatform,
} from '../../../dev/fakes/fakePlatform';
import { createRefusal } from '../../../dev/fakes/FakeServer';
import {
  advanceTime,
  launchSignedIn,
  pressButton,
  restartApp,
} from '../../../dev/fakes/launchApp';
import { createQuiz, QUIZ_DURATION_MS } from '../../../dev/fakes/quizData';
import { users } from '../../../dev/fakes/seedData';
import type { Quiz } from '../../services/generated';

const SUBMIT_ROUTE = 'POST /quizzes/*/attempts';

let platform: FakePlatform;
let quiz: Quiz;

beforeEach(async () => {
  platform = await createFakePlatform();
  quiz = createQuiz();
  platform.server.setHandler('GET /quizzes', () => ({ items: [quiz.summary] }));
  platform.server.setHandler('GET /quizzes/*', () => quiz);
  await launchSignedIn(platform, users.learner);
  await pressButton(/^Tajwid/);
  await pressButton('Start quiz');
});

async function answerAndSubmit() {
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'Reciting well');
  await pressButton('Review');
  await confirmSubmit();
}

async function confirmSubmit() {
  await pressButton('Hand in');
  await pressButton('Hand in');
}

test('a retry after a restart sends the same attempt', async () => {
  platform.server.setHandler(SUBMIT_ROUTE, () =>
    createRefusal(500, 'internal'),
  );
  await answerAndSubmit();

  await restartApp(platform);
  await pressButton(/^Tajwid/);
  await confirmSubmit();

  const [first, second] = platform.server.listRequests(SUBMIT_ROUTE);
  expect(first?.body).toMatchObject({ answers: [{ text: 'Reciting well' }] });
  expect(second?.body).toEqual(first?.body);
});

test('a send that fails in the last minute is unconfirmed until the server answers', async () => {
  platform.server.isReachable = false;
  await answerAndSubmit();

  await advanceTime(QUIZ_DURATION_MS + 5_000);
  expect(
    screen.getByText('Your answers may not have arrived'),
  ).toBeOnTheScreen();

  quiz = { ...quiz, summary: { ...quiz.summary, status: 'closed' } };
  platform.server.isReachable = true;
  await advanceTime(5_000);
  expect(screen.getByText('Your answers were not received')).toBeOnTheScreen();
  expect(screen.getByText('Reciting well')).toBeOnTheScreen();
});

test('text that is still being typed survives a restart', async () => {
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'Reciting we');

  await restartApp(platform);
  await pressButton(/^Tajwid/);

  expect(screen.getByDisplayValue('Reciting we')).toBeOnTheScreen();
});
