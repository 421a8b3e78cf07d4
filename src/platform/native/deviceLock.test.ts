import '../../i18n';

import i18next from 'i18next';
import Biometrics from 'react-native-biometrics';

import { deviceLock } from './deviceLock';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));

const simplePrompt = jest.spyOn(Biometrics.prototype, 'simplePrompt');
const isSensorAvailable = jest.spyOn(Biometrics.prototype, 'isSensorAvailable');
const prompt = { message: 'Unlock', cancelLabel: 'Cancel' };

test.each([true, false])(
  'a prompt with success %s resolves to it',
  async success => {
    simplePrompt.mockResolvedValue({ success });

    expect(await deviceLock.authenticate(prompt)).toBe(success);
  },
);

test('a lockout, which the library throws, resolves to false', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await deviceLock.authenticate(prompt)).toBe(false);
});

test('the passcode button is in the app’s language', async () => {
  simplePrompt.mockResolvedValue({ success: true });
  await i18next.changeLanguage('ar');

  await deviceLock.authenticate(prompt);

  expect(simplePrompt).toHaveBeenLastCalledWith(
    expect.objectContaining({ fallbackPromptMessage: 'استخدام رمز الدخول' }),
  );
});

test('a failed sensor check means that no lock is available', async () => {
  isSensorAvailable.mockRejectedValue(new Error('Error detecting biometrics'));

  expect(await deviceLock.isAvailable()).toBe(false);
});

test('hiding the snapshot does nothing on iOS, whose module lacks it', () => {
  expect(() => deviceLock.setSnapshotHidden(true)).not.toThrow();
});
