import { useEffect } from 'react';

import type { Quiz, QuizAnswerInput } from '../services/generated';
import { matchAnswers, upsertAnswer } from '../services/quiz/answers';
import { useNewRecordId } from './useNewRecordId';
import { useSubmitQuizAttempt } from './useQuizzes';
import { useStoredQuizDraft } from './useStoredQuizDraft';

export type QuizDraft = ReturnType<typeof useQuizDraft>;

/** Holds a learner's answers, which stay on the phone until the server reports their attempt. */
export function useQuizDraft({ summary, questions }: Quiz) {
  const { startedDraft, hasStorageError, saveDraft, deleteDraft } =
    useStoredQuizDraft(summary.id);
  const newAttemptId = useNewRecordId();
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
    showPage: (pageIndex: number) =>
      saveDraft({ ...draft, answers, pageIndex }),
    setAnswer: (answer: QuizAnswerInput) =>
      saveDraft({ ...draft, answers: upsertAnswer(answers, answer) }, answer),
    submitAnswers: () => {
      saveDraft({ ...draft, answers, wasSent: true });
      submission.mutate({
        path: { quizId: summary.id },
        body: { id: draft.attemptId, answers },
      });
    },
  };
}
