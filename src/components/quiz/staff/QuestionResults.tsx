import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPercent, joinDetails } from '../../../i18n/formatText';
import type {
  Quiz,
  QuizQuestion,
  QuizQuestionResult,
  QuizResults,
} from '../../../services/generated';
import { AppText } from '../../common/AppText';
import { ProgressBar } from '../../common/ProgressBar';
import { OptionTile } from '../OptionTile';
import { QuestionBlock, type QuestionProps } from '../QuestionBlock';
import { QuestionList } from '../QuestionList';

/** The questions with their answer key, and how each one went if there are `results`. */
export function QuestionResults({
  quiz,
  results,
  header,
}: {
  quiz: Quiz;
  results?: QuizResults;
  header?: ReactNode;
}) {
  return (
    <QuestionList
      questions={quiz.questions}
      header={header}
      renderQuestion={props => (
        <QuestionResult
          {...props}
          result={results?.questions.find(
            ({ questionId }) => questionId === props.question.id,
          )}
        />
      )}
    />
  );
}

function QuestionResult({
  question,
  index,
  result,
}: QuestionProps & { result?: QuizQuestionResult }) {
  const { t } = useTranslation();
  const hasScores = !!result?.scoredCount;
  return (
    <QuestionBlock question={question} index={index}>
      {question.type === 'free' && (
        <AppText variant="caption" color="textMuted">
          {joinDetails(
            t('quiz.types.free'),
            !!result?.unmarkedCount &&
              t('quiz.toMark', { number: result.unmarkedCount }),
          )}
        </AppText>
      )}
      {question.options.map((text, optionIndex) => {
        const isCorrect = question.correctOptions?.includes(optionIndex);
        return (
          <OptionTile
            key={optionIndex}
            type={question.type}
            text={text}
            tone={isCorrect ? 'success' : undefined}
            note={joinDetails(
              isCorrect && t('quiz.result.right'),
              hasScores &&
                t('common.learnerCount', {
                  count: result.optionCounts[optionIndex] ?? 0,
                }),
            )}
          />
        );
      })}
      {hasScores && <MeanScore question={question} result={result} />}
    </QuestionBlock>
  );
}

function MeanScore({
  question,
  result,
}: {
  question: QuizQuestion;
  result: QuizQuestionResult;
}) {
  const { t } = useTranslation();
  const fraction = result.scoreSum / (result.scoredCount * question.points);
  const label = t(
    question.type === 'free'
      ? 'quiz.results.averageScore'
      : 'quiz.results.correctShare',
    { percent: formatPercent(fraction) },
  );
  const tone = fraction < 0.5 ? 'warning' : 'success';
  return (
    <>
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} tone={tone} />
    </>
  );
}
