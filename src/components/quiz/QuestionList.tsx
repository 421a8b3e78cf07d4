import type { ReactElement, ReactNode } from 'react';

import { useRefreshQuizzes } from '../../hooks/useQuizzes';
import type { QuizQuestion } from '../../services/generated';
import { GroupedList } from '../layout/GroupedList';
import type { QuestionProps } from './QuestionBlock';

interface QuestionListProps {
  questions: QuizQuestion[];
  header?: ReactNode;
  renderQuestion: (props: QuestionProps) => ReactElement;
}

export function QuestionList({
  questions,
  header,
  renderQuestion,
}: QuestionListProps) {
  const refreshQuizzes = useRefreshQuizzes();
  return (
    <GroupedList
      variant="cards"
      header={header}
      sections={[
        { items: questions.map((question, index) => ({ question, index })) },
      ]}
      getKey={({ question }) => question.id}
      renderItem={renderQuestion}
      onRefresh={refreshQuizzes}
    />
  );
}
