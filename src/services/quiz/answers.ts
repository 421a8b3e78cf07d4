import { toggleValue } from '../../utils/selection';
import type {
  QuizAnswerInput,
  QuizQuestion,
  QuizQuestionType,
} from '../generated';

export function isAnswered({
  selectedOptions,
  text,
}: QuizAnswerInput): boolean {
  return selectedOptions.length > 0 || text.trim() !== '';
}

/**
 * Returns an answer for each question. An edited question has a new id, so a free-text one takes the
 * text that was typed at its index, unless that answer's question still exists.
 */
export function matchAnswers(
  questions: QuizQuestion[],
  storedAnswers: QuizAnswerInput[],
): QuizAnswerInput[] {
  const answersById = new Map(
    storedAnswers.map(answer => [answer.questionId, answer]),
  );
  const questionIds = new Set(questions.map(({ id }) => id));
  return questions.map(({ id, type }, index) => {
    const previous = storedAnswers[index];
    const isReworded =
      type === 'free' && previous && !questionIds.has(previous.questionId);
    return (
      answersById.get(id) ?? {
        questionId: id,
        selectedOptions: [],
        text: isReworded ? previous.text : '',
      }
    );
  });
}

export function upsertAnswer(
  answers: QuizAnswerInput[],
  answer: QuizAnswerInput,
): QuizAnswerInput[] {
  const answersById = new Map(answers.map(other => [other.questionId, other]));
  return [...answersById.set(answer.questionId, answer).values()];
}

/** Returns the selected indexes after a press on the option at `index`. */
export function toggleOption(
  type: QuizQuestionType,
  indexes: readonly number[],
  index: number,
): number[] {
  return type === 'single' ? [index] : toggleValue(indexes, index);
}

/** Returns the indexes of the same options once the one at `removedIndex` is gone. */
export function removeOptionIndex(
  indexes: readonly number[],
  removedIndex: number,
): number[] {
  return indexes
    .filter(index => index !== removedIndex)
    .map(index => (index > removedIndex ? index - 1 : index));
}
