import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuizAnswer, QuizQuestion } from '../../services/generated';
import { isAnswered } from '../../services/quiz/answers';
import { AppText } from '../common/AppText';
import type { PillProps } from '../common/Pill';
import { AnswerText } from './AnswerText';
import { OptionTile } from './OptionTile';
import { QuestionBlock, type QuestionProps } from './QuestionBlock';
import { QuestionList } from './QuestionList';

interface AnswerListProps {
  questions: QuizQuestion[];
  answers: QuizAnswer[];
  header: ReactNode;
}

/** One learner's answers, with the key and the scores if the server sent them. */
export function AnswerList({ questions, answers, header }: AnswerListProps) {
  return (
    <QuestionList
      questions={questions}
      header={header}
      renderQuestion={props => (
        <AnswerBlock
          {...props}
          answer={answers.find(
            ({ questionId }) => questionId === props.question.id,
          )}
        />
      )}
    />
  );
}

function AnswerBlock({
  question,
  index,
  answer,
}: QuestionProps & { answer: QuizAnswer | undefined }) {
  const { t } = useTranslation();
  const { correctOptions, points } = question;

  function getScorePill(): PillProps | undefined {
    const score = answer?.score;
    if (score === undefined) {
      return undefined;
    }
    const label = t('quiz.scoreOutOf', { score, total: points });
    if (score === points) {
      return { label, tone: 'success', icon: 'check-bold' };
    }
    return score === 0
      ? { label, tone: 'danger', icon: 'close-thick' }
      : { label, tone: 'warning', icon: 'circle-half-full' };
  }

  function describeOption(optionIndex: number) {
    const isCorrect = correctOptions?.includes(optionIndex);
    if (!answer?.selectedOptions.includes(optionIndex)) {
      return isCorrect
        ? {
            note: t('quiz.result.correctAnswer'),
            noteColor: 'success' as const,
          }
        : {};
    }
    if (!correctOptions) {
      return { tone: 'primary' as const, note: t('quiz.result.chosen') };
    }
    return isCorrect
      ? { tone: 'success' as const, note: t('quiz.result.right') }
      : { tone: 'danger' as const, note: t('quiz.result.wrong') };
  }

  return (
    <QuestionBlock question={question} index={index} pill={getScorePill()}>
      {question.options.map((text, optionIndex) => (
        <OptionTile
          key={optionIndex}
          type={question.type}
          text={text}
          {...describeOption(optionIndex)}
        />
      ))}
      {answer && isAnswered(answer) ? (
        !!answer.text && <AnswerText text={answer.text} />
      ) : (
        <AppText variant="caption" color="textMuted">
          {t('quiz.take.unanswered')}
        </AppText>
      )}
    </QuestionBlock>
  );
}
