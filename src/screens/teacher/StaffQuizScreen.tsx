import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/common/SegmentedControl';
import { QueryContent } from '../../components/layout/QueryContent';
import { QuizScreen, QuizSkeleton } from '../../components/quiz/QuizScreen';
import { LearnerResults } from '../../components/quiz/staff/LearnerResults';
import { QuestionResults } from '../../components/quiz/staff/QuestionResults';
import { QuizActionBar } from '../../components/quiz/staff/QuizActionBar';
import { QuizMenu } from '../../components/quiz/staff/QuizMenu';
import { QuizOverview } from '../../components/quiz/staff/QuizOverview';
import { QuizStatusCard } from '../../components/quiz/staff/QuizStatusCard';
import { useQuiz, useQuizResults } from '../../hooks/useQuizzes';
import { getAccessibleData } from '../../services/apiErrors';
import type { Quiz } from '../../services/generated';
import { hasOpened } from '../../services/quiz/quizStates';
import type { ScreenProps } from '../../types/navigation';

const tabs = {
  overview: QuizOverview,
  questions: QuestionResults,
  learners: LearnerResults,
};
type TabName = keyof typeof tabs;

export function StaffQuizScreen({ route }: ScreenProps<'QuizDetail'>) {
  const { t } = useTranslation();
  const query = useQuiz(route.params.quizId);
  const [tabName, setTabName] = useState<TabName>('overview');
  const summary = getAccessibleData(query)?.summary;
  return (
    <QuizScreen
      query={query}
      headerActions={summary && query.data && <QuizMenu quiz={query.data} />}
      headerAccessory={
        summary &&
        hasOpened(summary) && (
          <SegmentedControl
            options={(Object.keys(tabs) as TabName[]).map(value => ({
              value,
              label: t(`quiz.tabs.${value}`),
            }))}
            value={tabName}
            onChange={setTabName}
          />
        )
      }
      actionBar={
        summary &&
        summary.status !== 'released' &&
        (tabName === 'overview' || !hasOpened(summary)) && (
          <QuizActionBar quiz={summary} />
        )
      }
    >
      {quiz =>
        hasOpened(quiz.summary) ? (
          <ResultsTab quiz={quiz} tabName={tabName} />
        ) : (
          <QuestionResults
            quiz={quiz}
            header={<QuizStatusCard quiz={quiz} />}
          />
        )
      }
    </QuizScreen>
  );
}

function ResultsTab({ quiz, tabName }: { quiz: Quiz; tabName: TabName }) {
  const query = useQuizResults(quiz.summary.id);
  const Tab = tabs[tabName];
  return (
    <QueryContent
      query={query}
      skeleton={<QuizSkeleton />}
      refreshErrorBanner={null}
    >
      {results => <Tab quiz={quiz} results={results} />}
    </QueryContent>
  );
}
