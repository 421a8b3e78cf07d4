import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { registerDevice } from '../../services/generated';
import type { PushGateway } from '../pushGateway';

/** The server names this channel in each notification. */
const ANDROID_CHANNEL_ID = 'default';

// With no handler, a notification that arrives in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const pushGateway: PushGateway = {
  hasPermission: async () =>
    (await Notifications.getPermissionsAsync()).granted,
  async requestPermission(channelName) {
    // Android shows its prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  getDeviceToken: async () => ({
    token: String((await Notifications.getDevicePushTokenAsync()).data),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  }),
  async register(token, platform, categories) {
    await registerDevice({ body: { token, platform, categories } });
  },
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
  onMessage(handler) {
    const handleResponse = ({
      notification,
    }: Notifications.NotificationResponse) =>
      handler(notification.request.content.data);
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) {
      handleResponse(lastResponse);
    }
    return () => subscription.remove();
  },
  clearMessage: Notifications.clearLastNotificationResponse,
};
