import { ALL_ROLES } from '../../constants/roles';
import { ClassDetailScreen } from '../../screens/shared/ClassDetailScreen';
import { ClassesScreen } from '../../screens/shared/ClassesScreen';
import { HomeScreen } from '../../screens/shared/HomeScreen';
import type { ClassTabName, RouteGroup } from '../../types/navigation';

export type HomeParams = {
  Home: undefined;
  Classes: undefined;
  ClassDetail: { classId: string; tab?: ClassTabName };
};

export const homeRoutes: RouteGroup[] = [
  {
    roles: ALL_ROLES,
    screens: {
      Home: HomeScreen,
      Classes: ClassesScreen,
      ClassDetail: ClassDetailScreen,
    },
    drawerItems: [
      { screen: 'Home', icon: 'home-variant-outline', labelKey: 'home.title' },
      { screen: 'Classes', icon: 'school-outline', labelKey: 'classes.title' },
    ],
  },
];
