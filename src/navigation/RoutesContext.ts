import { createRequiredContext } from '../store/createRequiredContext';
import type { ClassTab, RouteGroup } from '../types/navigation';

export type RoleRoutes = Required<Omit<RouteGroup, 'roles'>>;

/** Screens read the role's routes from here, because importing the route table would be a cycle. */
export const [RoutesContext, useRoutes] =
  createRequiredContext<RoleRoutes>('RoutesContext');

export function useClassTabs(): ClassTab[] {
  return useRoutes().classTabs;
}
