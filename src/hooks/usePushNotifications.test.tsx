import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { addHomeworkHandlers } from '../../dev/fakes/homework';
import {
  advanceTime,
  launchSignedIn,
  restartApp,
} from '../../dev/fakes/launchApp';
import { createQuiz } from '../../dev/fakes/quizData';
import {
  type FakeUser,
  quranClass,
  TODAY,
  users,
} from '../../dev/fakes/seedData';
import { GET_REGISTER_ROUTE } from '../../dev/fakes/SeededServer';
import type { NotificationData } from '../services/generated';

function createReminder(recipient: FakeUser): NotificationData {
  return {
    category: 'reminders',
    membershipId: recipient.memberships[0].id,
    recordId: quranClass.id,
    date: TODAY,
  };
}

async function tapReminder(signedInUser: FakeUser, recipient = signedInUser) {
  const platform = await createFakePlatform();
  await launchSignedIn(platform, signedInUser);
  act(() => platform.pushGateway.tappedMessage.set(createReminder(recipient)));
  await advanceTime();
  return platform;
}

test('a reminder opens a teacher’s register', async () => {
  const { server } = await tapReminder(users.teacher);

  expect(server.listRequests(GET_REGISTER_ROUTE)[0]?.route).toBe(
    `GET /classes/${quranClass.id}/sessions/${TODAY}`,
  );
});

test('a reminder opens a learner’s class', async () => {
  await tapReminder(users.learner);

  expect(
    screen.getByRole('heading', { name: quranClass.name }),
  ).toBeOnTheScreen();
});

test('another user’s notification is discarded', async () => {
  const { pushGateway, server } = await tapReminder(
    users.teacher,
    users.otherTeacher,
  );

  expect(server.listRequests(GET_REGISTER_ROUTE)).toEqual([]);
  expect(pushGateway.tappedMessage.get()).toBeUndefined();
});

test('a notification waits while the app is locked', async () => {
  const platform = await createFakePlatform();
  await launchSignedIn(platform, users.teacher);
  await platform.preferences.setItem('appLock', 'true');
  platform.deviceLock.authenticate.mockResolvedValue(false);
  await restartApp(platform);

  act(() =>
    platform.pushGateway.tappedMessage.set(createReminder(users.teacher)),
  );
  await advanceTime();

  expect(platform.pushGateway.tappedMessage.get()).toBeDefined();
});

test.each([
  ['homework', 'Hand in'],
  ['quizzes', 'Start quiz'],
])('a %s notification opens its record', async (category, buttonLabel) => {
  const platform = await createFakePlatform();
  addHomeworkHandlers(platform.server);
  platform.server.setHandler('GET /quizzes/*', () => createQuiz());
  await launchSignedIn(platform, users.learner);
  const membershipId = users.learner.memberships[0].id;
  const message = {
    category,
    membershipId,
    recordId: randomUUID(),
    date: TODAY,
  };

  act(() => platform.pushGateway.tappedMessage.set(message));

  expect(
    await screen.findByRole('button', { name: buttonLabel }),
  ).toBeOnTheScreen();
});
