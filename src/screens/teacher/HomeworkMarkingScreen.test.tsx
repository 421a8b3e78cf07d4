import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import { createRefusal } from '../../../dev/fakes/FakeServer';
import { addHomeworkHandlers, submission } from '../../../dev/fakes/homework';
import { launchSignedIn, pressButton } from '../../../dev/fakes/launchApp';
import { users } from '../../../dev/fakes/seedData';
import type { SubmissionResult } from '../../services/generated';

const RESULT_ROUTE = 'PUT /homework/*/learners/*/result';

test('Return sends the opened revision until a refusal has told the teacher of the change', async () => {
  const platform = await createFakePlatform();
  const { server } = platform;
  addHomeworkHandlers(server);
  server.setHandler(RESULT_ROUTE, () =>
    createRefusal(422, 'submission_changed'),
  );
  await launchSignedIn(platform, users.teacher);
  await pressButton(/^Surah al-Mulk/);
  await pressButton('Start marking');
  fireEvent.changeText(await screen.findByLabelText('Mark out of 100'), '90');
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
