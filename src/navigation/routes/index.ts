import type { Role } from '../../services/generated';
import type { ScreenComponents } from '../../types/navigation';
import type { RoleRoutes } from '../RoutesContext';
import { absenceRoutes } from './absence';
import { accountRoutes } from './account';
import { calendarRoutes } from './calendar';
import { homeRoutes } from './home';
import { homeworkRoutes } from './homework';
import { inviteRoutes } from './invite';
import { noticeRoutes } from './notice';
import { officeRoutes } from './office';
import { quizRoutes } from './quiz';
import { registerRoutes } from './register';
import { resourceRoutes } from './resource';
import { settingsRoutes } from './settings';
import { spreadsheetRoutes } from './spreadsheet';
import { verseRoutes } from './verse';

/** The order here is the order of the drawer's items and of a class's tabs. */
const routeGroups = [
  ...homeRoutes,
  ...registerRoutes,
  ...absenceRoutes,
  ...calendarRoutes,
  ...homeworkRoutes,
  ...quizRoutes,
  ...resourceRoutes,
  ...noticeRoutes,
  ...verseRoutes,
  ...officeRoutes,
  ...inviteRoutes,
  ...spreadsheetRoutes,
  ...accountRoutes,
  ...settingsRoutes,
];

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
