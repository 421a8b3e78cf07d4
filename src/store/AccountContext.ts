import type { Account, Membership } from '../services/generated';
import { createRequiredContext } from './createRequiredContext';

export const [AccountContext, useAccount] =
  createRequiredContext<Account>('AccountContext');

/** The membership on screen. Navigation remounts when it changes. */
export const [MembershipContext, useMembership] =
  createRequiredContext<Membership>('MembershipContext');
