import type {
  DevicePlatform,
  NotificationCategory,
} from '../services/generated';

export interface PushGateway {
  hasPermission(): Promise<boolean>;
  /** Shows the phone's prompt if it still can. `channelName` appears in Android's settings. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Rejects when the phone has no push carrier, or cannot reach it. */
  getDeviceToken(): Promise<{ token: string; platform: DevicePlatform }>;
  /** Asks the server to send the signed-in user's `categories` to `token`. */
  register(
    token: string,
    platform: DevicePlatform,
    categories: NotificationCategory[],
  ): Promise<void>;
  /** Invalidates the device token, and removes the notifications that the phone still shows. */
  unregister(): Promise<void>;
  /**
   * Calls `handler` with the data of each tapped notification, starting with an earlier tap that
   * has not been cleared. Returns the function that unsubscribes.
   */
  onMessage(handler: (data: unknown) => void): () => void;
  clearMessage(): void;
}
