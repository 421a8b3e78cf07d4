import { fireEvent, screen } from '@testing-library/react-native';

import {
  createFakePlatform,
  type FakePlatform,
} from '../../../dev/fakes/fakePlatform';
import { createRefusal, stallRequest } from '../../../dev/fakes/FakeServer';
import {
  advanceTime,
  launchApp,
  launchSignedIn,
  pressButton,
  restartApp,
  signIn,
  signOut,
} from '../../../dev/fakes/launchApp';
import { learners, users } from '../../../dev/fakes/seedData';
import { SAVE_MARKS_ROUTE } from '../../../dev/fakes/SeededServer';
import { startRegisterSync } from '../../../dev/fakes/startRegisterSync';

let platform: FakePlatform;

beforeEach(async () => {
  platform = await createFakePlatform();
});

async function queueTeacherRegisters(...dates: string[]) {
  const { queueMark } = await startRegisterSync(platform, users.teacher);
  dates.forEach(date => queueMark(learners[0], 'absent', date));
}

test('empty fields each get a message', async () => {
  await launchApp(platform);

  await pressButton('Sign in');

  expect(screen.getAllByText('Please fill this in.')).toHaveLength(2);
});

test('an unreachable server shows the retry banner and keeps the typed email', async () => {
  platform.server.isReachable = false;

  await launchSignedIn(platform, users.teacher);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    users.teacher.email,
  );
});

test('submitting twice sends one request', async () => {
  platform.server.setHandler('POST /auth/login', stallRequest);
  await launchSignedIn(platform, users.teacher);

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime();

  expect(platform.server.listRequests('POST /auth/login')).toHaveLength(1);
});

test('the session token is stored in the keystore', async () => {
  await launchSignedIn(platform, users.teacher);

  expect(await platform.keystore.getItem('sessionToken')).toBe(
    users.teacher.id,
  );
});

test('a token that outlived a reinstall does not sign the user in', async () => {
  await launchSignedIn(platform, users.teacher);

  await restartApp({
    ...(await createFakePlatform()),
    keystore: platform.keystore,
  });

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
});

test('signing out removes the token and the cached responses', async () => {
  await launchSignedIn(platform, users.teacher);

  await signOut();

  expect(await platform.keystore.getItem('sessionToken')).toBeNull();
  expect(
    platform.database.selectRows('SELECT key FROM cached_responses'),
  ).toEqual([]);
});

test('signing out warns of a queued register', async () => {
  await queueTeacherRegisters('2027-01-09');
  platform.server.setHandler(SAVE_MARKS_ROUTE, stallRequest);
  await launchSignedIn(platform, users.teacher);

  await pressButton('Settings');
  await pressButton('Sign out');

  expect(screen.getByText(/^1 register has not been sent/)).toBeOnTheScreen();
});

test('two queued registers survive an expired token and are sent after signing in again', async () => {
  await queueTeacherRegisters('2027-01-02', '2027-01-09');
  platform.server.setHandler(SAVE_MARKS_ROUTE, () =>
    createRefusal(401, 'unauthenticated'),
  );
  await launchSignedIn(platform, users.teacher);
  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
  platform.server.setHandler(SAVE_MARKS_ROUTE, platform.server.echoMarks);

  await signIn(users.teacher);

  expect(await screen.findByText('2 registers sent')).toBeOnTheScreen();
});

test('another teacher neither sees nor sends a queued register', async () => {
  await queueTeacherRegisters('2027-01-09');

  await launchSignedIn(platform, users.otherTeacher);
  await advanceTime(5_000);

  expect(
    screen.getByRole('button', { name: 'Take register' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/queued/i)).toBeNull();
  expect(platform.server.listRequests(SAVE_MARKS_ROUTE)).toEqual([]);
});
