import type { QuizAnswerInput, QuizQuestionType } from '../generated';

export function isAnswered({
  selectedOptions,
  text,
}: QuizAnswerInput): boolean {
  return selectedOptions.length > 0 || text.trim() !== '';
}

/** Returns the selected indexes after a press on the option at `index`. */
export function toggleOption(
  type: QuizQuestionType,
  indexes: readonly number[],
  index: number,
): number[] {
  if (type === 'single') {
    return [index];
  }
  return indexes.includes(index)
    ? indexes.filter(other => other !== index)
    : [...indexes, index];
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
