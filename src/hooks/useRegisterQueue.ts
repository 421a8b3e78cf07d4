import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateTags } from '../services/queryClient';
import { useAccount, useMembership } from '../store/AccountContext';
import { useRegisterSync } from '../store/RegisterSyncContext';
import { useToast } from '../store/ToastContext';
import { useObservable } from './useObservable';

/**
 * Returns what the membership on screen has waiting. Staff also get the rows of a membership that
 * the user has lost, which no other screen could show.
 */
export function useRegisterQueue() {
  const { memberships } = useAccount();
  const membership = useMembership();
  const sync = useRegisterSync();
  const isVisible = ({ membershipId }: { membershipId: string }) =>
    membershipId === membership.id ||
    (membership.role !== 'learner' &&
      !memberships.some(({ id }) => id === membershipId));

  const registers = useObservable(sync.queue.registers).filter(isVisible);
  return {
    waiting: registers.filter(({ rejectionCode }) => rejectionCode === null),
    rejected: registers.filter(({ rejectionCode }) => rejectionCode !== null),
    conflicts: useObservable(sync.conflicts.items).filter(isVisible),
    isDelayed: useObservable(sync.sender.isDelayed),
  };
}

/** Confirms each delivery of queued registers with a toast, and refetches what it changed. */
export function useDeliveryConfirmation(): void {
  const { t } = useTranslation();
  const { lastDelivery } = useRegisterSync().sender;
  const queryClient = useQueryClient();
  const showToast = useToast();
  useEffect(
    () =>
      lastDelivery.subscribe(() => {
        showToast(
          t('register.queue.sent', {
            count: lastDelivery.get()?.registerCount ?? 0,
          }),
        );
        void invalidateTags(queryClient, ['register']);
      }),
    [lastDelivery, queryClient, showToast, t],
  );
}
