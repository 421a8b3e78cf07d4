import { useMemo } from 'react';

import { useLanguageSync } from '../hooks/useLanguageSync';
import { useObservable } from '../hooks/useObservable';
import { useAutomaticOfflineRefresh } from '../hooks/useOfflineRefresh';
import { SuspendedScreen } from '../screens/auth/SuspendedScreen';
import type { SignedInState } from '../services/AuthService';
import type { Membership } from '../services/generated';
import { AccountContext, MembershipContext } from '../store/AccountContext';
import { DatesProvider } from '../store/DatesContext';
import { RegisterSyncProvider } from '../store/RegisterSyncContext';
import { useServices } from '../store/ServicesContext';
import { SwitcherProvider } from '../store/SwitcherContext';
import { AppDrawer } from './AppDrawer';
import { AppStack } from './AppStack';
import { IncomingLinkProvider } from './IncomingLinks';
import { MembershipEffects } from './MembershipEffects';
import { getRoleRoutes } from './routes';
import { noMembershipScreens, signedOutScreens } from './routes/account';
import { RoutesContext } from './RoutesContext';

export function RootNavigator() {
  const state = useObservable(useServices().auth.state);
  return (
    <IncomingLinkProvider>
      {state.status === 'signedIn' ? (
        <SignedInApp key={state.token} {...state} />
      ) : (
        <AppStack screens={signedOutScreens} />
      )}
    </IncomingLinkProvider>
  );
}

function SignedInApp({ account, membership }: SignedInState) {
  useAutomaticOfflineRefresh();
  useLanguageSync(account);
  return (
    <AccountContext value={account}>
      <RegisterSyncProvider>
        <SwitcherProvider currentMembershipId={membership?.id}>
          {membership ? (
            <MembershipApp
              key={`${membership.id}/${membership.role}/${membership.isSuspended}`}
              membership={membership}
            />
          ) : (
            <AppStack screens={noMembershipScreens} />
          )}
        </SwitcherProvider>
      </RegisterSyncProvider>
    </AccountContext>
  );
}

function MembershipApp({ membership }: { membership: Membership }) {
  const routes = useMemo(
    () => getRoleRoutes(membership.role),
    [membership.role],
  );
  const Main = membership.isSuspended ? SuspendedScreen : AppDrawer;
  return (
    <MembershipContext value={membership}>
      <RoutesContext value={routes}>
        <DatesProvider>
          <AppStack screens={{ Main, ...routes.screens }}>
            <MembershipEffects />
          </AppStack>
        </DatesProvider>
      </RoutesContext>
    </MembershipContext>
  );
}
