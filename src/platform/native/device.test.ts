import { Appearance } from 'react-native';

import { device } from './device';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: null }, { languageCode: 'ur' }],
}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));

test('a locale with no language is skipped', () => {
  expect(device.listLanguageCodes()).toEqual(['ur']);
});

test('the system appearance removes the app’s override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  device.setAppearance('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
