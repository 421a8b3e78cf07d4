import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { observeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('probes only the app’s own server', () => {
  observeConnectivity('http://localhost');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'http://localhost/healthz' }),
  );
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('for %j, isOnline is %s', (state, expected) => {
  const isOnline = observeConnectivity('http://localhost');
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  listener(state as NetInfoState);

  expect(isOnline.get()).toBe(expected);
});
