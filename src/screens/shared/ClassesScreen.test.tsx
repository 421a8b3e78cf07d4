import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import {
  launchSignedIn,
  openClass,
  openFromMenu,
  pressButton,
} from '../../../dev/fakes/launchApp';
import { users } from '../../../dev/fakes/seedData';

test('a learner whose request is pending is told to wait', async () => {
  const platform = await createFakePlatform();
  const { server } = platform;
  server.setHandler('GET /classes', () => ({
    items: [],
    readAt: server.getTimestamp(),
  }));
  server.setHandler('GET /join-enrolments', () => ({
    items: [{ id: randomUUID(), className: 'Hifz', status: 'pending' }],
  }));
  await launchSignedIn(platform, users.learner);

  await openFromMenu('Classes');

  expect(screen.getByText('No classes yet')).toBeOnTheScreen();
  expect(
    screen.getByText('Waiting for the office to answer'),
  ).toBeOnTheScreen();
});

test('a class’s actions are disabled offline', async () => {
  const platform = await createFakePlatform();
  await launchSignedIn(platform, users.admin);
  await openClass();
  act(() => platform.isOnline.set(false));

  await pressButton('More actions');

  expect(screen.getByRole('button', { name: 'Archive class' })).toBeDisabled();
});
