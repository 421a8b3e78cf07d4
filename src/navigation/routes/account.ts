import { NoMembershipScreen } from '../../screens/auth/NoMembershipScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { ScreenComponents } from '../../types/navigation';

export type AccountParams = {
  SignIn: undefined;
  NoMembership: undefined;
};

export const signedOutScreens: ScreenComponents = { SignIn: SignInScreen };

export const noMembershipScreens: ScreenComponents = {
  NoMembership: NoMembershipScreen,
};
