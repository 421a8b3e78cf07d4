import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createFakePlatform,
  type FakePlatform,
} from '../../../dev/fakes/fakePlatform';
import {
  advanceTime,
  launchSignedIn,
  pressButton,
  restartApp,
} from '../../../dev/fakes/launchApp';
import { users } from '../../../dev/fakes/seedData';
import { SAVE_MARKS_ROUTE } from '../../../dev/fakes/SeededServer';

let platform: FakePlatform;

beforeEach(async () => {
  platform = await createFakePlatform();
  await platform.preferences.setItem('appLock', 'true');
  platform.deviceLock.authenticate.mockResolvedValue(false);
  await launchSignedIn(platform, users.teacher);
});

async function lockApp() {
  act(() => platform.appState.set('background'));
  jest.setSystemTime(Date.now() + 301_000);
  act(() => platform.appState.set('active'));
  await advanceTime();
}

async function queueRegister() {
  platform.server.isReachable = false;
  await pressButton('Take register');
  await pressButton('Save register');
}

test('the chosen appearance also applies to the phone’s own controls', async () => {
  await pressButton('Settings');
  await pressButton(/^Appearance/);

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(platform.device.setAppearance).toHaveBeenLastCalledWith('dark');
});

test('the lock hides a screen without unmounting it', async () => {
  await pressButton('Take register');
  const mark = screen.getByRole('radio', { name: 'Bilal, absent' });
  await lockApp();
  expect(screen.queryByRole('radio')).toBeNull();

  platform.deviceLock.authenticate.mockResolvedValue(true);
  await pressButton('Try again');

  expect(mark).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).not.toHaveLength(0);
});

test('the lock hides an open dialog without unmounting it', async () => {
  await pressButton('Settings');
  await pressButton(/^Appearance/);
  const option = screen.getByRole('radio', { name: 'Dark' });

  await lockApp();

  expect(option).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a queued register is sent while locked, and nothing is read out', async () => {
  await queueRegister();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  platform.server.isReachable = true;

  await restartApp(platform);

  expect(screen.getByText('Hudur is locked')).toBeVisible();
  expect(platform.server.listRequests(SAVE_MARKS_ROUTE)).toHaveLength(1);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('signing out from the lock warns of a queued register', async () => {
  await queueRegister();
  await lockApp();

  await pressButton('Sign out');

  expect(screen.getByText(/^1 register has not been sent/)).toBeVisible();
});
