import { useCallback, useState } from 'react';
import * as v from 'valibot';

import type { QuizAnswerInput } from '../services/generated';
import { vQuizAnswer } from '../services/generated/valibot.gen';
import { upsertAnswer } from '../services/quiz/answers';
import { useStoredDraft } from './useStoredDraft';

const draftSchema = v.object({
  attemptId: v.string(),
  /** The index of the question on screen. The review follows the last question. */
  pageIndex: v.number(),
  answers: v.array(vQuizAnswer),
  /** Whether a submit was started, and so may have reached the server. */
  wasSent: v.boolean(),
});

type Draft = v.InferOutput<typeof draftSchema>;

/** The last edited answer has a row of its own, so that a keystroke does not write all the others. */
export function useStoredQuizDraft(quizId: string) {
  const draftRow = useStoredDraft(`quiz/${quizId}`, draftSchema);
  const answerRow = useStoredDraft(`quiz/${quizId}/answer`, vQuizAnswer);
  const [hasStorageError, setHasStorageError] = useState(false);
  const [startedDraft, setStartedDraft] = useState(() => {
    const draft = draftRow.readDraft();
    const answer = answerRow.readDraft();
    return draft && answer
      ? { ...draft, answers: upsertAnswer(draft.answers, answer) }
      : draft;
  });

  /** Pass `editedAnswer` if it is the only change in `draft`. */
  function saveDraft(draft: Draft, editedAnswer?: QuizAnswerInput) {
    setStartedDraft(draft);
    try {
      if (editedAnswer) {
        answerRow.saveDraft(editedAnswer);
      }
      if (!editedAnswer || hasStorageError) {
        draftRow.saveDraft(draft);
        answerRow.deleteDraft();
      }
      setHasStorageError(false);
    } catch {
      setHasStorageError(true);
    }
  }

  const deleteDraft = useCallback(() => {
    draftRow.deleteDraft();
    answerRow.deleteDraft();
  }, [draftRow, answerRow]);

  return { startedDraft, hasStorageError, saveDraft, deleteDraft };
}
