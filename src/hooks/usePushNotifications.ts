export function usePushNotifications(): void {}
