import { QuizzesTab } from '../../components/quiz/QuizzesTab';
import { ALL_ROLES, STAFF_ROLES } from '../../constants/roles';
import { LearnerQuizScreen } from '../../screens/learner/LearnerQuizScreen';
import { QuizAttemptScreen } from '../../screens/teacher/QuizAttemptScreen';
import { QuizEditorScreen } from '../../screens/teacher/QuizEditorScreen';
import { QuizMarkingScreen } from '../../screens/teacher/QuizMarkingScreen';
import { StaffQuizScreen } from '../../screens/teacher/StaffQuizScreen';
import type { EditorStep } from '../../services/quiz/quizForm';
import type { RouteGroup } from '../../types/navigation';

export type QuizParams = {
  QuizDetail: { quizId: string };
  QuizEditor: { classId: string; quizId?: string; step?: EditorStep };
  QuizMarking: { quizId: string };
  QuizAttempt: { quizId: string; attemptId: string };
};

export const quizRoutes: RouteGroup[] = [
  {
    roles: ALL_ROLES,
    classTabs: [
      { name: 'quizzes', labelKey: 'quiz.title', component: QuizzesTab },
    ],
  },
  { roles: ['learner'], screens: { QuizDetail: LearnerQuizScreen } },
  {
    roles: STAFF_ROLES,
    screens: {
      QuizDetail: StaffQuizScreen,
      QuizEditor: QuizEditorScreen,
      QuizMarking: QuizMarkingScreen,
      QuizAttempt: QuizAttemptScreen,
    },
  },
];
