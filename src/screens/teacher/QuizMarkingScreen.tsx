import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/common/SegmentedControl';
import { QueryContent } from '../../components/layout/QueryContent';
import { MarkingQueue } from '../../components/quiz/marking/MarkingQueue';
import { QuizScreen, QuizSkeleton } from '../../components/quiz/QuizScreen';
import { useNestedFormGuard } from '../../hooks/useDiscardGuard';
import { useQuiz, useQuizResults } from '../../hooks/useQuizzes';
import { joinDetails } from '../../i18n/formatText';
import type { ScreenProps } from '../../types/navigation';

export function QuizMarkingScreen({
  route,
  navigation,
}: ScreenProps<'QuizMarking'>) {
  const { t } = useTranslation();
  const { quizId } = route.params;
  const query = useQuiz(quizId);
  const resultsQuery = useQuizResults(quizId);
  const guard = useNestedFormGuard();
  const queues = (query.data?.questions ?? []).flatMap((question, index) =>
    question.type === 'free'
      ? {
          question,
          index,
          unmarkedCount:
            resultsQuery.data?.questions[index]?.unmarkedCount ?? 0,
        }
      : [],
  );
  const nextQueue = queues.find(({ unmarkedCount }) => unmarkedCount > 0);
  const [selectedId, setSelectedId] = useState(nextQueue?.question.id);
  const queue =
    queues.find(({ question }) => question.id === selectedId) ??
    nextQueue ??
    queues[0];

  return (
    <QuizScreen
      query={query}
      title={t('quiz.marking.title')}
      subtitle={query.data?.summary.title}
      headerAccessory={
        queue &&
        queues.length > 1 && (
          <SegmentedControl
            options={queues.map(({ question, index, unmarkedCount }) => ({
              value: question.id,
              label: joinDetails(
                t('quiz.questionNumber', { number: index + 1 }),
                unmarkedCount > 0 &&
                  t('quiz.toMark', { number: unmarkedCount }),
              ),
            }))}
            value={queue.question.id}
            onChange={id => guard.leaveForm(() => setSelectedId(id))}
          />
        )
      }
    >
      {() => (
        <QueryContent
          query={resultsQuery}
          skeleton={<QuizSkeleton />}
          refreshErrorBanner={null}
        >
          {() =>
            queue && (
              <MarkingQueue
                key={queue.question.id}
                quizId={quizId}
                question={queue.question}
                index={queue.index}
                guard={guard}
                finishButton={
                  nextQueue
                    ? {
                        label: t('quiz.marking.nextQuestion'),
                        onPress: () => setSelectedId(nextQueue.question.id),
                      }
                    : {
                        label: t('common.done'),
                        onPress: () => navigation.goBack(),
                      }
                }
              />
            )
          }
        </QueryContent>
      )}
    </QuizScreen>
  );
}
