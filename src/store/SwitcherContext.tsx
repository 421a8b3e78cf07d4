import { type PropsWithChildren, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipList } from '../components/account/MembershipList';
import { PasswordCheckForm } from '../components/account/PasswordCheckForm';
import { Sheet } from '../components/common/Sheet';
import type { Account, Membership } from '../services/generated';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

interface Switcher {
  openSwitcher: () => void;
  /**
   * Puts a membership on screen, after authentication where a child may hold the phone. Resolves to
   * false if that fails. A switch remounts navigation, and so unmounts the caller.
   */
  switchMembership: (membershipId: string) => Promise<boolean>;
}

const [SwitcherContext, useSwitcher] =
  createRequiredContext<Switcher>('SwitcherContext');

export { useSwitcher };

/** It ignores the membership on screen, so that a detour through another masjid does not avoid the check. */
function requiresAuthentication(account: Account, target: Membership): boolean {
  return (
    target.role !== 'learner' &&
    account.memberships.some(
      ({ role, masjidId }) =>
        role === 'learner' && masjidId === target.masjidId,
    )
  );
}

export function SwitcherProvider({
  currentMembershipId,
  children,
}: PropsWithChildren<{ currentMembershipId: string | undefined }>) {
  const { t } = useTranslation();
  const { auth, platform } = useServices();
  // One sheet holds the list and then the password, because iOS cannot swap two modals at once.
  const [sheet, setSheet] = useState<{
    onPasswordResult?: (isCorrect: boolean) => void;
  }>();
  const onPasswordResult = sheet?.onPasswordResult;

  const authenticateUser = useCallback(
    async (): Promise<boolean> =>
      (await platform.deviceLock.isAvailable())
        ? platform.deviceLock.authenticate({
            message: t('account.switcher.confirmTitle'),
            cancelLabel: t('common.cancel'),
          })
        : new Promise(resolve => setSheet({ onPasswordResult: resolve })),
    [platform, t],
  );

  const switcher = useMemo<Switcher>(
    () => ({
      openSwitcher: () => setSheet({}),
      switchMembership: async membershipId => {
        const state = auth.getSignedInState();
        const target = state?.account.memberships.find(
          ({ id }) => id === membershipId,
        );
        if (!state || !target) {
          return false;
        }
        const isAllowed =
          target.id === state.membership?.id ||
          !requiresAuthentication(state.account, target) ||
          (await authenticateUser());
        if (isAllowed) {
          setSheet(undefined);
          await auth.selectMembership(membershipId);
        }
        return isAllowed;
      },
    }),
    [auth, authenticateUser],
  );

  return (
    <SwitcherContext value={switcher}>
      {children}
      {sheet && (
        <Sheet
          title={t(
            onPasswordResult
              ? 'account.switcher.confirmTitle'
              : 'account.switcher.title',
          )}
          onClose={() => {
            setSheet(undefined);
            onPasswordResult?.(false);
          }}
        >
          {onPasswordResult ? (
            <PasswordCheckForm onCorrect={() => onPasswordResult(true)} />
          ) : (
            <MembershipList
              selectedId={currentMembershipId}
              onSelect={id => void switcher.switchMembership(id)}
            />
          )}
        </Sheet>
      )}
    </SwitcherContext>
  );
}
