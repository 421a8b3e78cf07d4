import { useTranslation } from 'react-i18next';

import { describeSignOut } from '../i18n/formatText';
import { deleteUserRows } from '../services/database/userRows';
import {
  type AccountChange,
  changePassword,
  type Credentials,
  deleteAccount,
  type PasswordChange,
  type PasswordConfirmation,
  type PasswordReset,
  type PasswordResetRequest,
  requestPasswordReset,
  resetPassword,
  signIn,
  updateAccount,
  verifyPassword,
} from '../services/generated';
import { useAccount } from '../store/AccountContext';
import { useConfirm } from '../store/ConfirmContext';
import { useRegisterSync } from '../store/RegisterSyncContext';
import { useServices } from '../store/ServicesContext';

export function useSignIn(): (credentials: Credentials) => Promise<void> {
  const { auth } = useServices();
  return async credentials => {
    const { data } = await signIn({ body: credentials });
    await auth.startSession(data);
  };
}

export function usePasswordReset() {
  const { auth } = useServices();
  return {
    requestReset: (body: PasswordResetRequest) =>
      requestPasswordReset({ body }),
    resetPassword: async (body: PasswordReset) =>
      auth.startSession((await resetPassword({ body })).data),
  };
}

export function useAccountMutations() {
  const { auth, database, platform } = useServices();
  const userId = useAccount().id;
  return {
    updateAccount: async (body: AccountChange) =>
      auth.storeAccount((await updateAccount({ body })).data),
    changePassword: (body: PasswordChange) => changePassword({ body }),
    verifyPassword: (body: PasswordConfirmation) => verifyPassword({ body }),
    deleteAccount: async (body: PasswordConfirmation) => {
      await deleteAccount({ body });
      await Promise.all([
        deleteUserRows({ database, platform }, userId),
        auth.signOut(),
      ]);
    },
  };
}

/** Returns a function that signs out after a confirmation, which warns of unsent registers. */
export function useConfirmedSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { queue } = useRegisterSync();
  const requestConfirmation = useConfirm();
  return async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'logout',
      title: t('account.signOut.title'),
      message: describeSignOut(queue.registers.get().length),
      confirmLabel: t('account.signOut.action'),
    });
    if (isConfirmed) {
      await auth.signOut();
    }
  };
}

/** Returns the mutation options that refetch the account, which is outside the query cache. */
export function useAccountRefetch() {
  const { auth } = useServices();
  return { onSuccess: () => void Promise.allSettled([auth.refreshAccount()]) };
}
