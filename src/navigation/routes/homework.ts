import type { RouteGroup } from '../../types/navigation';

export type HomeworkParams = {
  HomeworkDetail: { homeworkId: string };
};

export const homeworkRoutes: RouteGroup[] = [];
