import { NoMembershipScreen } from '../../screens/auth/NoMembershipScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { RouteGroup, ScreenComponents } from '../../types/navigation';

export type AccountParams = {
  SignIn: undefined;
  NoMembership: undefined;
  Join: undefined;
};

export const signedOutScreens: ScreenComponents = { SignIn: SignInScreen };

export const noMembershipScreens: ScreenComponents = {
  NoMembership: NoMembershipScreen,
};

export const accountRoutes: RouteGroup[] = [];
