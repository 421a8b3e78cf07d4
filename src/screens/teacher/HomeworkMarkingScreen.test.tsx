import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFakePlatform,
  type FakePlatform,
} from '../../../dev/fakes/fakePlatform';
import { createRefusal, stallRequest } from '../../../dev/fakes/FakeServer';
import { addHomeworkHandlers, submission } from '../../../dev/fakes/homework';
import {
  advanceTime,
  launchSignedIn,
  pressButton,
} from '../../../dev/fakes/launchApp';
import { createMembership, TODAY, users } from '../../../dev/fakes/seedData';
import type { SubmissionResult } from '../../services/generated';

const RESULT_ROUTE = 'PUT /homework/*/learners/*/result';

const child = createMembership('learner', 'Idris');

let platform: FakePlatform;

beforeEach(async () => {
  platform = await createFakePlatform();
  addHomeworkHandlers(platform.server);
  await launchSignedIn(platform, {
    ...users.teacher,
    memberships: [users.teacher.memberships[0], child],
  });
  await pressButton(/^Surah al-Mulk/);
  await pressButton('Start marking');
  fireEvent.changeText(await screen.findByLabelText('Mark out of 100'), '90');
});

test('Return sends the opened revision until a refusal has told the teacher of the change', async () => {
  const { server } = platform;
  server.setHandler(RESULT_ROUTE, () =>
    createRefusal(422, 'submission_changed'),
  );
  server.setHandler('GET /submissions/*', () => ({
    ...submission,
    revision: 2,
    text: 'Changed answer',
  }));
  act(() => platform.appState.set('background'));
  act(() => platform.appState.set('active'));
  await screen.findByText('Changed answer');

  await pressButton('Return');
  await pressButton('Return');

  expect(
    screen.getByText(/changed this work after you opened it/),
  ).toBeOnTheScreen();
  expect(
    server.listRequests<SubmissionResult>(RESULT_ROUTE).map(({ body }) => body),
  ).toMatchObject([
    { revision: 1, mark: 90 },
    { revision: 2, mark: 90 },
  ]);
});

test('closing during a send that then times out keeps the input', async () => {
  platform.server.setHandler(RESULT_ROUTE, stallRequest);
  await pressButton('Return');

  await pressButton('Close');
  await advanceTime(15_000);

  expect(screen.getByText('That didn’t send')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('90')).toBeOnTheScreen();
});

test('another membership’s notification asks before it discards the input', async () => {
  const message = {
    category: 'notices',
    membershipId: child.id,
    recordId: submission.id,
    date: TODAY,
  };

  act(() => platform.pushGateway.tappedMessage.set(message));
  await advanceTime();
  await pressButton('Cancel');

  expect(screen.getByDisplayValue('90')).toBeOnTheScreen();
});
