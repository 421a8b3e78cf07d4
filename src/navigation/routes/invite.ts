import { InviteEditorScreen } from '../../screens/admin/InviteEditorScreen';
import { InvitesScreen } from '../../screens/admin/InvitesScreen';
import { JoinLinkEditorScreen } from '../../screens/admin/JoinLinkEditorScreen';
import { JoinLinksScreen } from '../../screens/admin/JoinLinksScreen';
import type { RouteGroup } from '../../types/navigation';

export type InviteParams = {
  Invites: undefined;
  InviteEditor: { membershipId: string; displayName: string } | undefined;
  JoinLinks: undefined;
  JoinLinkEditor: undefined;
};

export const inviteRoutes: RouteGroup[] = [
  {
    roles: ['admin'],
    screens: {
      Invites: InvitesScreen,
      InviteEditor: InviteEditorScreen,
      JoinLinks: JoinLinksScreen,
      JoinLinkEditor: JoinLinkEditorScreen,
    },
  },
];
