import { ALL_ROLES } from '../../constants/roles';
import { AboutScreen } from '../../screens/shared/AboutScreen';
import { SettingsScreen } from '../../screens/shared/SettingsScreen';
import type { RouteGroup } from '../../types/navigation';

export type SettingsParams = {
  Settings: undefined;
  About: undefined;
};

export const settingsRoutes: RouteGroup[] = [
  {
    roles: ALL_ROLES,
    screens: { Settings: SettingsScreen, About: AboutScreen },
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
