import type { RouteGroup } from '../../types/navigation';

export type QuizParams = {
  QuizDetail: { quizId: string };
};

export const quizRoutes: RouteGroup[] = [];
