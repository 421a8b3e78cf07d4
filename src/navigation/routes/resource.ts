import type { RouteGroup } from '../../types/navigation';

export type ResourceParams = {
  ResourceDetail: { resourceId: string };
};

export const resourceRoutes: RouteGroup[] = [];
