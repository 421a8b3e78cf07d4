import type { RouteGroup } from '../../types/navigation';

export type InviteParams = {
  Invites: undefined;
  InviteEditor: { membershipId: string; displayName: string } | undefined;
  JoinLinks: undefined;
};

export const inviteRoutes: RouteGroup[] = [];
