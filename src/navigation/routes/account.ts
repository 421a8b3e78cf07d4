import { ALL_ROLES } from '../../constants/roles';
import { AppLinkScreen } from '../../screens/auth/AppLinkScreen';
import { ChangePasswordScreen } from '../../screens/auth/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/auth/DeleteAccountScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { JoinScreen } from '../../screens/auth/JoinScreen';
import { NoMembershipScreen } from '../../screens/auth/NoMembershipScreen';
import { ProfileScreen } from '../../screens/auth/ProfileScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { RouteGroup, ScreenComponents } from '../../types/navigation';

export type AccountParams = {
  SignIn: undefined;
  NoMembership: undefined;
  Join: undefined;
  AppLink: { code: string };
  ForgotPassword: { email: string };
  Profile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

/** Every stack has these, because a link can arrive at any time. */
const linkScreens: ScreenComponents = {
  Join: JoinScreen,
  AppLink: AppLinkScreen,
  ForgotPassword: ForgotPasswordScreen,
};

export const signedOutScreens: ScreenComponents = {
  SignIn: SignInScreen,
  ...linkScreens,
};

export const noMembershipScreens: ScreenComponents = {
  NoMembership: NoMembershipScreen,
  DeleteAccount: DeleteAccountScreen,
  ...linkScreens,
};

export const accountRoutes: RouteGroup[] = [
  {
    roles: ALL_ROLES,
    screens: {
      Profile: ProfileScreen,
      ChangePassword: ChangePasswordScreen,
      DeleteAccount: DeleteAccountScreen,
      ...linkScreens,
    },
  },
];
