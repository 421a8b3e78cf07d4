import * as Keychain from 'react-native-keychain';

import { keystore } from './keystore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: () => Promise.resolve(false),
  setGenericPassword: jest.fn(() => Promise.resolve({})),
}));

test('a missing item, which the library reports as false, is null', async () => {
  expect(await keystore.getItem('token')).toBeNull();
});

test('an item cannot be restored to another phone', async () => {
  await keystore.setItem('token', 'secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
    service: 'token',
    accessible: 'thisDeviceOnly',
  });
});

test('a refused write rejects', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(keystore.setItem('token', 'secret')).rejects.toThrow(
    'did not store',
  );
});
