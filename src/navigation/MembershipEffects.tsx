import { useDraftCleanup } from '../hooks/useDraftCleanup';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { useDeliveryConfirmation } from '../hooks/useRegisterQueue';

/** Runs the subscriptions that last as long as a membership is on screen. */
export function MembershipEffects() {
  useDeliveryConfirmation();
  useLiveUpdates();
  usePushNotifications();
  useDraftCleanup();
  return null;
}
