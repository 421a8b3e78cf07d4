import { AttemptReview } from '../../components/quiz/AttemptReview';
import { QuizScreen } from '../../components/quiz/QuizScreen';
import { ClosedQuiz } from '../../components/quiz/take/ClosedQuiz';
import { QuestionPager } from '../../components/quiz/take/QuestionPager';
import { QuizIntroduction } from '../../components/quiz/take/QuizIntroduction';
import { useQuizDraft } from '../../hooks/useQuizDraft';
import { useQuiz } from '../../hooks/useQuizzes';
import type { Quiz } from '../../services/generated';
import { useNow } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';

export function LearnerQuizScreen({ route }: ScreenProps<'QuizDetail'>) {
  const { quizId } = route.params;
  return (
    <QuizScreen query={useQuiz(quizId)}>
      {quiz => <LearnerQuiz key={quizId} quiz={quiz} />}
    </QuizScreen>
  );
}

function LearnerQuiz({ quiz }: { quiz: Quiz }) {
  const now = useNow();
  const draft = useQuizDraft(quiz);
  const { status, schedule } = quiz.summary;
  // With no connection the status stays open, so the clock is checked too.
  const isClosed =
    status === 'closed' ||
    status === 'released' ||
    (!!schedule && now >= Date.parse(schedule.closesAt));

  if (draft.receivedAttemptId) {
    return <AttemptReview quiz={quiz} attemptId={draft.receivedAttemptId} />;
  }
  if (isClosed && !draft.isSending) {
    return <ClosedQuiz quiz={quiz} draft={draft} />;
  }
  if (status === 'scheduled' || !draft.isStarted) {
    return <QuizIntroduction quiz={quiz} onStart={() => draft.showPage(0)} />;
  }
  return <QuestionPager quiz={quiz} draft={draft} />;
}
