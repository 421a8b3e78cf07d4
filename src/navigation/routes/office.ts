import type { RouteGroup } from '../../types/navigation';

export type OfficeParams = {
  Office: undefined;
  Members: undefined;
};

export const officeRoutes: RouteGroup[] = [];
