import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import { createObservable } from '../utils/observable';
import { AppLock } from './AppLock';
import type { AuthState } from './AuthService';

let platform: FakePlatform;

beforeEach(async () => {
  platform = await createFakePlatform();
});

async function startLock(status: AuthState['status'] = 'signedIn') {
  const authState = createObservable({ status });
  const appLock = await AppLock.load(platform, authState);
  appLock.start();
  return { appLock, authState };
}

/** Every later prompt is cancelled, unless the test says otherwise. */
async function startEnabledLock() {
  const fixture = await startLock();
  await fixture.appLock.enable();
  platform.deviceLock.authenticate.mockReset().mockResolvedValue(false);
  return fixture;
}

async function leaveApp(uptimeSeconds: number, wallSeconds = uptimeSeconds) {
  const departureTime = Date.now();
  platform.appState.set('background');
  jest.advanceTimersByTime(uptimeSeconds * 1000);
  jest.setSystemTime(departureTime + wallSeconds * 1000);
  platform.appState.set('active');
  await jest.advanceTimersByTimeAsync(0);
}

test.each([
  ['300 s away', 'unlocked', 300, 300],
  ['301 s away', 'locked', 301, 301],
  ['the clock set back', 'locked', 10, -3600],
  ['an hour away with the clock set to show a minute', 'locked', 3600, 60],
  ['an hour away that the uptime did not count', 'locked', 1, 3600],
  ['a one-second correction of the clock', 'unlocked', 60, 59],
])(
  'after %s the app is %s',
  async (_, expected, uptimeSeconds, wallSeconds) => {
    const { appLock } = await startEnabledLock();

    await leaveApp(uptimeSeconds, wallSeconds);

    expect(appLock.status.get()).toBe(expected);
  },
);

test('a cold start is locked and prompts', async () => {
  await startEnabledLock();

  const { appLock } = await startLock();

  expect(appLock.status.get()).toBe('locked');
  expect(platform.deviceLock.authenticate).toHaveBeenCalledTimes(1);
});

test('a cancelled prompt and then 1 s away stays locked', async () => {
  const { appLock } = await startEnabledLock();
  await leaveApp(301);

  await leaveApp(1);

  expect(appLock.status.get()).toBe('locked');
});

test('short absences do not add up', async () => {
  const { appLock } = await startEnabledLock();

  await leaveApp(200);
  await leaveApp(200);

  expect(appLock.status.get()).toBe('unlocked');
});

test('passing through the inactive state does not restart the timeout', async () => {
  const { appLock } = await startEnabledLock();
  platform.appState.set('background');
  jest.advanceTimersByTime(301_000);

  platform.appState.set('inactive');
  platform.appState.set('active');

  expect(appLock.status.get()).toBe('locked');
});

test('returning from a cancelled prompt does not open another', async () => {
  await startEnabledLock();
  platform.deviceLock.authenticate.mockImplementation(() =>
    Promise.resolve().then(() => {
      platform.appState.set('inactive');
      return false;
    }),
  );
  await leaveApp(301);

  platform.appState.set('active');

  expect(platform.deviceLock.authenticate).toHaveBeenCalledTimes(1);
});

test('six minutes on the passcode screen do not undo its success', async () => {
  const { appLock } = await startEnabledLock();
  platform.deviceLock.authenticate.mockImplementationOnce(() =>
    Promise.resolve().then(() => {
      platform.appState.set('background');
      jest.setSystemTime(Date.now() + 360_000);
      return true;
    }),
  );
  await leaveApp(301);

  platform.appState.set('active');

  expect(appLock.status.get()).toBe('unlocked');
});

test('the app switcher shows no content', async () => {
  const { appLock } = await startEnabledLock();
  expect(platform.deviceLock.setSnapshotHidden).toHaveBeenLastCalledWith(true);

  platform.appState.set('inactive');

  expect(appLock.status.get()).toBe('covered');
});

test('a lock that is off never prompts', async () => {
  await startLock();

  await leaveApp(3600);

  expect(platform.deviceLock.authenticate).not.toHaveBeenCalled();
});

test('the lock stays off unless the user authenticates', async () => {
  const { appLock } = await startLock();
  platform.deviceLock.authenticate.mockResolvedValue(false);

  await appLock.enable();

  expect(appLock.isEnabled.get()).toBe(false);
});

test('signing in after a signed-out cold start needs no prompt', async () => {
  await startEnabledLock();
  const { appLock, authState } = await startLock('signedOut');

  authState.set({ status: 'signedIn' });

  expect(appLock.status.get()).toBe('unlocked');
});
