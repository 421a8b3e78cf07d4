import { QuizWizard } from '../../components/quiz/editor/QuizWizard';
import { QuizScreen } from '../../components/quiz/QuizScreen';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import { useQuiz } from '../../hooks/useQuizzes';
import type { ScreenProps } from '../../types/navigation';

export function QuizEditorScreen(props: ScreenProps<'QuizEditor'>) {
  const { classId, quizId } = props.route.params;
  const newQuizId = useNewRecordId();
  return quizId ? (
    <SavedQuizEditor {...props} quizId={quizId} />
  ) : (
    <QuizWizard
      classId={classId}
      quizId={newQuizId}
      onSaved={() =>
        props.navigation.replace('QuizDetail', { quizId: newQuizId })
      }
    />
  );
}

function SavedQuizEditor({
  route,
  navigation,
  quizId,
}: ScreenProps<'QuizEditor'> & { quizId: string }) {
  const query = useQuiz(quizId);
  if (!query.data) {
    return (
      <QuizScreen query={query} hasCloseButton>
        {() => null}
      </QuizScreen>
    );
  }
  return (
    <QuizWizard
      classId={route.params.classId}
      quizId={quizId}
      quiz={query.data}
      initialStep={route.params.step}
      onSaved={() => navigation.goBack()}
    />
  );
}
