import type { ReactNode } from 'react';

import { RefreshErrorBanner } from '../../components/layout/QueryContent';
import { AttemptReview } from '../../components/quiz/AttemptReview';
import { QuizScreen } from '../../components/quiz/QuizScreen';
import { ClosedQuiz } from '../../components/quiz/take/ClosedQuiz';
import { QuestionPager } from '../../components/quiz/take/QuestionPager';
import { QuizIntroduction } from '../../components/quiz/take/QuizIntroduction';
import { type QuizDraft, useQuizDraft } from '../../hooks/useQuizDraft';
import { useQuiz } from '../../hooks/useQuizzes';
import type { Quiz } from '../../services/generated';
import { useNow } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';

export function LearnerQuizScreen({ route }: ScreenProps<'QuizDetail'>) {
  const { quizId } = route.params;
  const query = useQuiz(quizId);
  const refreshErrorBanner = !!query.error && (
    <RefreshErrorBanner query={query} />
  );
  return (
    <QuizScreen query={query} refreshErrorBanner={null}>
      {quiz => (
        <LearnerQuiz
          key={quizId}
          quiz={quiz}
          refreshErrorBanner={refreshErrorBanner}
        />
      )}
    </QuizScreen>
  );
}

function LearnerQuiz({
  quiz,
  refreshErrorBanner,
}: {
  quiz: Quiz;
  refreshErrorBanner: ReactNode;
}) {
  const draft = useQuizDraft(quiz);
  return (
    <>
      {!draft.sendError && refreshErrorBanner}
      <QuizStage quiz={quiz} draft={draft} />
    </>
  );
}

function QuizStage({ quiz, draft }: { quiz: Quiz; draft: QuizDraft }) {
  const now = useNow();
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
