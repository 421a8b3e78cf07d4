import type { RouteGroup } from '../../types/navigation';

export type CalendarParams = {
  Calendar: undefined;
  Cancellations: undefined;
};

export const calendarRoutes: RouteGroup[] = [];
