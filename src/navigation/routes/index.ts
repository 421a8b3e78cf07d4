import type { Role } from '../../services/generated';
import type { ScreenComponents } from '../../types/navigation';
import type { RoleRoutes } from '../RoutesContext';
import { homeRoutes } from './home';
import { registerRoutes } from './register';
import { settingsRoutes } from './settings';

/** The order here is the order of the drawer's items and of a class's tabs. */
const routeGroups = [...homeRoutes, ...registerRoutes, ...settingsRoutes];

export function getRoleRoutes(role: Role): RoleRoutes {
  const groups = routeGroups.filter(({ roles }) => roles.includes(role));
  return {
    screens: groups.reduce<ScreenComponents>(
      (screens, group) => ({ ...screens, ...group.screens }),
      {},
    ),
    drawerItems: groups.flatMap(group => group.drawerItems ?? []),
    classTabs: groups.flatMap(group => group.classTabs ?? []),
  };
}
