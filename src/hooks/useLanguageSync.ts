import { useEffect } from 'react';

import { type Account, updateAccount } from '../services/generated';
import { useServices } from '../store/ServicesContext';
import { useObservable } from './useObservable';

/** Saves the app's language on the user. After a failure, the account's next refresh tries again. */
export function useLanguageSync(account: Account): void {
  const { auth, language } = useServices();
  const uiLanguage = useObservable(language);
  useEffect(() => {
    if (account.uiLanguage !== uiLanguage) {
      updateAccount({ body: { uiLanguage } })
        .then(({ data }) => auth.storeAccount(data))
        .catch(() => undefined);
    }
  }, [account, auth, uiLanguage]);
}
