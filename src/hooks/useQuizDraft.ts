import { useEffect, useState } from 'react';
import * as v from 'valibot';

import type { Quiz, QuizAnswerInput } from '../services/generated';
import { vQuizAnswer } from '../services/generated/valibot.gen';
import { matchAnswers } from '../services/quiz/answers';
import { useNewRecordId } from './useNewRecordId';
import { useSubmitQuizAttempt } from './useQuizzes';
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
export type QuizDraft = ReturnType<typeof useQuizDraft>;

/** Holds a learner's answers, which stay on the phone until the server reports their attempt. */
export function useQuizDraft({ summary, questions }: Quiz) {
  const { readDraft, saveDraft, deleteDraft } = useStoredDraft(
    `quiz/${summary.id}`,
    draftSchema,
  );
  const newAttemptId = useNewRecordId();
  const [startedDraft, setStartedDraft] = useState(readDraft);
  const [hasStorageError, setHasStorageError] = useState(false);
  const submission = useSubmitQuizAttempt();

  const isReceived = !!summary.ownAttempt;
  useEffect(() => {
    if (isReceived) {
      deleteDraft();
    }
  }, [isReceived, deleteDraft]);

  const draft = startedDraft ?? {
    attemptId: newAttemptId,
    pageIndex: 0,
    answers: [],
    wasSent: false,
  };
  const answers = matchAnswers(questions, draft.answers);

  function updateDraft(changes: Partial<Draft>) {
    const nextDraft = { ...draft, ...changes };
    setStartedDraft(nextDraft);
    try {
      saveDraft(nextDraft);
      setHasStorageError(false);
    } catch {
      setHasStorageError(true);
    }
  }

  return {
    /** Present once the server has confirmed the attempt, also if the refetch of the quiz then failed. */
    receivedAttemptId:
      summary.ownAttempt?.id ??
      (submission.isSuccess ? draft.attemptId : undefined),
    isStarted: !!startedDraft,
    wasSent: draft.wasSent,
    pageIndex: Math.min(draft.pageIndex, questions.length),
    /** One for each question, in order. */
    answers,
    hasStorageError,
    isSending: submission.isPending,
    sendError: submission.error,
    showPage: (pageIndex: number) => updateDraft({ pageIndex }),
    setAnswer: (answer: QuizAnswerInput) =>
      updateDraft({
        answers: answers.map(other =>
          other.questionId === answer.questionId ? answer : other,
        ),
      }),
    submitAnswers: () => {
      updateDraft({ wasSent: true });
      submission.mutate({
        path: { quizId: summary.id },
        body: { id: draft.attemptId, answers },
      });
    },
  };
}
