import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import type { FakePlatform } from './fakePlatform';
import { type FakeUser, quranClass } from './seedData';

/** Runs timers and promises for `durationMs` of the fake clock. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects run when `act` ends, and the requests that they start need one more pass.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function launchApp(platform: FakePlatform): Promise<void> {
  render(<App platform={platform} />);
  await advanceTime();
}

export async function restartApp(platform: FakePlatform): Promise<void> {
  screen.unmount();
  await launchApp(platform);
}

export async function launchSignedIn(
  platform: FakePlatform,
  user: FakeUser,
): Promise<void> {
  platform.server.users.push(user);
  await launchApp(platform);
  await signIn(user);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  // A dialog's button comes after the screen's button of the same name.
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(buttons.at(-1)!);
  await advanceTime();
}

export async function pressTab(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime();
}

/** Opens the seeded class from Home. */
export async function openClass(): Promise<void> {
  await openFromMenu('Classes');
  await pressButton(new RegExp(`^${quranClass.name}, Sat`));
}

export async function openFromMenu(label: string): Promise<void> {
  fireEvent.press(
    screen.getByLabelText(label, { includeHiddenElements: true }),
  );
  await advanceTime();
}

export async function signIn(user: FakeUser): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Email'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'any password');
  await pressButton('Sign in');
}

export async function signOut(): Promise<void> {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
}
