import type { PushGateway } from '../../src/platform/pushGateway';
import { createObservable } from '../../src/utils/observable';

/** Set `tappedMessage` before the launch for a cold start, or after it for a tap on a running app. */
export function createFakePushGateway() {
  const tappedMessage = createObservable<object | undefined>(undefined);
  const gateway: PushGateway = {
    hasPermission: jest.fn(() => Promise.resolve(true)),
    requestPermission: jest.fn(() => gateway.hasPermission()),
    getDeviceToken: jest.fn(() =>
      Promise.resolve({ token: 'fake-token', platform: 'ios' as const }),
    ),
    register: jest.fn(() => Promise.resolve()),
    unregister: jest.fn(() => Promise.resolve()),
    onMessage(handler) {
      const deliverMessage = () =>
        tappedMessage.get() && handler(tappedMessage.get());
      deliverMessage();
      return tappedMessage.subscribe(deliverMessage);
    },
    clearMessage: () => tappedMessage.set(undefined),
  };
  return { ...jest.mocked(gateway), tappedMessage };
}
