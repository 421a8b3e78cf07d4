import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import {
  advanceTime,
  launchSignedIn,
  pressButton,
  restartApp,
} from '../../dev/fakes/launchApp';
import { createLearner, users } from '../../dev/fakes/seedData';

test('a failed prefetch is retried while the app stays open', async () => {
  const platform = await createFakePlatform();
  const { server } = platform;
  await launchSignedIn(platform, users.teacher);
  server.learners = [...server.learners, createLearner('Zaid')];
  server.isReachable = false;
  await restartApp(platform);

  server.isReachable = true;
  await advanceTime(10_000);

  server.isReachable = false;
  await pressButton('Take register');
  expect(screen.getByText('Zaid')).toBeOnTheScreen();
});

test('a complete prefetch is not repeated', async () => {
  const platform = await createFakePlatform();
  await launchSignedIn(platform, users.teacher);

  await advanceTime(120_000);

  expect(platform.server.listRequests('GET /classes/*/snapshot')).toHaveLength(
    1,
  );
});
