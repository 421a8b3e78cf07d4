import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationCategory } from '../services/generated';
import { getNotificationAvailabilityOptions } from '../services/generated/@tanstack/react-query.gen';
import { usePlatform, useServices } from '../store/ServicesContext';
import { useObservable } from './useObservable';

export function useNotificationSettings() {
  const { t } = useTranslation();
  const { pushGateway } = usePlatform();
  const registration = useServices().pushRegistration;
  const categories = useObservable(registration.categories);
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const availability = useQuery(getNotificationAvailabilityOptions());
  // As a query, it is read again on return from the phone's settings.
  const permission = useQuery({
    queryKey: [{ id: 'notificationPermission' }],
    queryFn: () => pushGateway.hasPermission(),
  });

  async function requestPermission() {
    const isGranted = await pushGateway.requestPermission(
      t('notification.title'),
    );
    await permission.refetch();
    setHasRequestedPermission(true);
    return isGranted;
  }

  async function toggleCategory(category: NotificationCategory) {
    if (categories.includes(category)) {
      await registration.setCategory(category, false);
    } else if (await requestPermission()) {
      await registration.setCategory(category, true);
    }
  }

  return {
    /** True until the server says otherwise, so that the switches work offline. */
    isAvailable: availability.data?.isAvailable ?? true,
    isPermissionDenied:
      permission.data === false &&
      (hasRequestedPermission || categories.length > 0),
    failure: useObservable(registration.failure),
    categories,
    toggleCategory,
    retryRegistration: () => registration.registerDevice(),
  };
}
