import { useMemo } from 'react';

import { useObservable } from '../hooks/useObservable';
import { useAutomaticOfflineRefresh } from '../hooks/useOfflineRefresh';
import type { SignedInState } from '../services/AuthService';
import type { Membership } from '../services/generated';
import { AccountContext, MembershipContext } from '../store/AccountContext';
import { DatesProvider } from '../store/DatesContext';
import { RegisterSyncProvider } from '../store/RegisterSyncContext';
import { useServices } from '../store/ServicesContext';
import { AppDrawer } from './AppDrawer';
import { AppStack } from './AppStack';
import { MembershipEffects } from './MembershipEffects';
import { getRoleRoutes } from './routes';
import { noMembershipScreens, signedOutScreens } from './routes/account';
import { RoutesContext } from './RoutesContext';

export function RootNavigator() {
  const state = useObservable(useServices().auth.state);
  return state.status === 'signedIn' ? (
    <SignedInApp key={state.token} {...state} />
  ) : (
    <AppStack screens={signedOutScreens} />
  );
}

function SignedInApp({ account, membership }: SignedInState) {
  useAutomaticOfflineRefresh();
  return (
    <AccountContext value={account}>
      <RegisterSyncProvider>
        {membership ? (
          <MembershipApp
            key={`${membership.id}/${membership.role}`}
            membership={membership}
          />
        ) : (
          <AppStack screens={noMembershipScreens} />
        )}
      </RegisterSyncProvider>
    </AccountContext>
  );
}

function MembershipApp({ membership }: { membership: Membership }) {
  const routes = useMemo(
    () => getRoleRoutes(membership.role),
    [membership.role],
  );
  return (
    <MembershipContext value={membership}>
      <RoutesContext value={routes}>
        <DatesProvider>
          <AppStack screens={{ Main: AppDrawer, ...routes.screens }}>
            <MembershipEffects />
          </AppStack>
        </DatesProvider>
      </RoutesContext>
    </MembershipContext>
  );
}
