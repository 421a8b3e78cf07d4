import type { PushGateway } from '../../src/platform/pushGateway';
import { registerDevice } from '../../src/services/generated';

const TOKEN_KEY = 'device.pushToken';
const MESSAGE_KEY = 'device.tappedNotification';

function hasPermission(): Promise<boolean> {
  return Promise.resolve(!localStorage.getItem('device.refusesNotifications'));
}

/**
 * Logs each registration and sends it to the dev server. The localStorage key
 * `device.tappedNotification` holds the JSON of a test message, which fires at launch or on a
 * `storage` event. `device.refusesNotifications` and `device.lacksPushCarrier` select the failures.
 */
export const browserPushGateway: PushGateway = {
  hasPermission,
  requestPermission: hasPermission,
  getDeviceToken() {
    if (localStorage.getItem('device.lacksPushCarrier')) {
      return Promise.reject(new Error('device.lacksPushCarrier is set'));
    }
    const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve({ token, platform: 'android' });
  },
  async register(token, platform, categories) {
    await registerDevice({ body: { token, platform, categories } });
    console.info('Registered for notifications:', categories);
  },
  unregister() {
    console.info('Unregistered from notifications');
    return Promise.resolve(localStorage.removeItem(TOKEN_KEY));
  },
  onMessage(handler) {
    function deliverMessage() {
      const message = localStorage.getItem(MESSAGE_KEY);
      if (message) {
        handler(JSON.parse(message));
      }
    }
    window.addEventListener('storage', deliverMessage);
    deliverMessage();
    return () => window.removeEventListener('storage', deliverMessage);
  },
  clearMessage: () => localStorage.removeItem(MESSAGE_KEY),
};
