import * as Notifications from 'expo-notifications';

import { pushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(() => Promise.resolve(null)),
  requestPermissionsAsync: jest.fn(() => Promise.resolve({ granted: false })),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { category: 'notices' } } } },
  }),
}));

test('a refused permission resolves to false', async () => {
  expect(await pushGateway.requestPermission('Notifications')).toBe(false);
});

test('Android’s prompt waits for the channel', () => {
  jest.mocked(Notifications.requestPermissionsAsync).mockClear();
  jest
    .mocked(Notifications.setNotificationChannelAsync)
    .mockReturnValueOnce(new Promise(() => undefined));

  void pushGateway.requestPermission('Notifications');

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the tap that launched the app reaches a later handler', () => {
  const handler = jest.fn();

  pushGateway.onMessage(handler);

  expect(handler).toHaveBeenCalledWith({ category: 'notices' });
});
