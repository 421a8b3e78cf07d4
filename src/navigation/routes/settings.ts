import { ALL_ROLES } from '../../constants/roles';
import { SettingsScreen } from '../../screens/shared/SettingsScreen';
import type { RouteGroup } from '../../types/navigation';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsRoutes: RouteGroup[] = [
  {
    roles: ALL_ROLES,
    screens: { Settings: SettingsScreen },
    drawerItems: [
      {
        screen: 'Settings',
        icon: 'cog-outline',
        labelKey: 'settings.title',
        isInFooter: true,
      },
    ],
  },
];
