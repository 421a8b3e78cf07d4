import { useTranslation } from 'react-i18next';

import { useCurrentQuizzes } from '../../hooks/useQuizzes';
import { isActionable } from '../../services/quiz/quizStates';
import { RowGroup } from '../common/Card';
import { Section } from '../layout/Section';
import { QuizRow } from './QuizRow';

/** Home's quizzes. It renders nothing unless the member has something to do. */
export function QuizzesSection() {
  const { t } = useTranslation();
  const quizzes = useCurrentQuizzes().data?.items.filter(isActionable) ?? [];
  return (
    quizzes.length > 0 && (
      <Section title={t('quiz.title')}>
        <RowGroup>
          {quizzes.map(quiz => (
            <QuizRow key={quiz.id} quiz={quiz} showsClass />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
