import { AppState } from 'react-native';

import { observeAppState } from './appState';

test.each([
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'active'],
] as const)('the native status %s is %s', (status, expected) => {
  const appState = observeAppState();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  listener(status);

  expect(appState.get()).toBe(expected);
});
