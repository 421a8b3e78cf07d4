import { AttemptReview } from '../../components/quiz/AttemptReview';
import { QuizScreen } from '../../components/quiz/QuizScreen';
import { useQuiz, useQuizAttempt } from '../../hooks/useQuizzes';
import { formatLearnerName } from '../../i18n/formatText';
import type { ScreenProps } from '../../types/navigation';

export function QuizAttemptScreen({ route }: ScreenProps<'QuizAttempt'>) {
  const { quizId, attemptId } = route.params;
  const query = useQuiz(quizId);
  const attempt = useQuizAttempt(quizId, attemptId).data;
  return (
    <QuizScreen
      query={query}
      title={attempt && formatLearnerName(attempt.displayName)}
      subtitle={attempt && query.data?.summary.title}
    >
      {quiz => <AttemptReview quiz={quiz} attemptId={attemptId} />}
    </QuizScreen>
  );
}
