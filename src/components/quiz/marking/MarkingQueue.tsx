import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type NestedFormGuard } from '../../../hooks/useDiscardGuard';
import {
  useQuizMutations,
  useQuizTextAnswers,
  useRefreshQuizzes,
} from '../../../hooks/useQuizzes';
import { formatLearnerName } from '../../../i18n/formatText';
import type { QuizTextAnswer } from '../../../services/generated';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Banner } from '../../common/Banner';
import { Button, type ButtonProps } from '../../common/Button';
import { RowGroup } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { ProgressBar } from '../../common/ProgressBar';
import { GroupedList } from '../../layout/GroupedList';
import { QueryContent } from '../../layout/QueryContent';
import { ScreenBody } from '../../layout/Screen';
import { QuestionBlock, type QuestionProps } from '../QuestionBlock';
import { QuizSkeleton } from '../QuizScreen';
import { ScoreForm } from './ScoreForm';

interface MarkingQueueProps extends QuestionProps {
  quizId: string;
  /** The main action once the question has no unmarked answer. */
  finishButton: ButtonProps;
  guard: NestedFormGuard;
}

/** One question's first unmarked answer, over all its answers. Pressing one of those marks it instead. */
export function MarkingQueue({
  quizId,
  question,
  index,
  finishButton,
  guard,
}: MarkingQueueProps) {
  const { t } = useTranslation();
  const query = useQuizTextAnswers(quizId, question.id);
  const { markQuizAnswer } = useQuizMutations();
  const refreshQuizzes = useRefreshQuizzes();
  const [selectedId, setSelectedId] = useState<string>();
  const answers = query.data?.items ?? [];
  const unmarkedAnswers = answers.filter(({ score }) => score === undefined);
  const current =
    answers.find(({ attemptId }) => attemptId === selectedId) ??
    unmarkedAnswers[0];
  const markedCount = answers.length - unmarkedAnswers.length;
  const progressLabel = t('quiz.marking.progress', {
    number: markedCount,
    total: answers.length,
  });

  async function saveScore(attemptId: string, score: number) {
    await markQuizAnswer({
      path: { quizId, questionId: question.id, attemptId },
      body: { score },
    });
    setSelectedId(undefined);
  }

  const renderList = (currentCard: ReactNode) => (
    <GroupedList
      header={
        <>
          <RowGroup>
            <QuestionBlock
              question={question}
              index={index}
              pill={{ label: progressLabel }}
            >
              <ProgressBar
                label={progressLabel}
                fraction={markedCount / answers.length}
              />
            </QuestionBlock>
          </RowGroup>
          {currentCard}
        </>
      }
      sections={[{ title: t('quiz.marking.allAnswers'), items: answers }]}
      getKey={answer => answer.attemptId}
      renderItem={answer => (
        <AnswerRow
          answer={answer}
          points={question.points}
          onPress={() =>
            answer !== current &&
            guard.leaveForm(() => setSelectedId(answer.attemptId))
          }
        />
      )}
      onRefresh={refreshQuizzes}
    />
  );

  return (
    <QueryContent
      query={query}
      skeleton={<QuizSkeleton />}
      refreshErrorBanner={null}
    >
      {() =>
        current ? (
          <ScoreForm
            key={current.attemptId}
            answer={current}
            points={question.points}
            saveScore={score => saveScore(current.attemptId, score)}
            onDirtyChange={guard.setIsDirty}
          >
            {renderList}
          </ScoreForm>
        ) : (
          <ScreenBody actionBar={<Button {...finishButton} />}>
            {renderList(
              <Banner
                isInset
                tone="success"
                icon="check-circle-outline"
                title={t('quiz.marking.doneTitle')}
                message={t('quiz.marking.doneMessage')}
              />,
            )}
          </ScreenBody>
        )
      }
    </QueryContent>
  );
}

function AnswerRow({
  answer: { displayName, text, score },
  points,
  onPress,
}: {
  answer: QuizTextAnswer;
  points: number;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const name = formatLearnerName(displayName);
  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} />}
      pill={
        score === undefined
          ? { tone: 'warning', label: t('quiz.marking.unmarked') }
          : { label: t('quiz.scoreOutOf', { score, total: points }) }
      }
      childrenLabel={text}
      onPress={onPress}
    >
      <AppText variant="caption" color="textMuted" numberOfLines={2}>
        {text}
      </AppText>
    </ListRow>
  );
}
