import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  closeQuizMutation,
  deleteQuizMutation,
  getQuizAttemptOptions,
  getQuizOptions,
  getQuizResultsOptions,
  listClassQuizzesInfiniteOptions,
  listCurrentQuizzesOptions,
  listQuizTextAnswersOptions,
  markQuizAnswerMutation,
  releaseQuizMutation,
  saveQuizMutation,
  submitQuizAttemptMutation,
} from '../services/generated/@tanstack/react-query.gen';
import { invalidateTags } from '../services/queryClient';
import { getRefetchDelay } from '../services/quiz/quizStates';
import { useServices } from '../store/ServicesContext';
import { cursorPaging, joinPages } from './paging';

// No live change announces that a quiz has opened or closed, so its queries refetch at those instants.

export function useClassQuizzes(classId: string) {
  const { clock } = useServices();
  const query = useInfiniteQuery({
    ...listClassQuizzesInfiniteOptions({ path: { classId } }),
    ...cursorPaging,
    refetchInterval: ({ state }) =>
      getRefetchDelay(
        state.data?.pages.flatMap(page => page.items) ?? [],
        clock.getTime(),
      ),
  });
  return joinPages(query);
}

export function useCurrentQuizzes() {
  const { clock } = useServices();
  return useQuery({
    ...listCurrentQuizzesOptions(),
    refetchInterval: ({ state }) =>
      getRefetchDelay(state.data?.items ?? [], clock.getTime()),
  });
}

export function useQuiz(quizId: string) {
  const { clock } = useServices();
  return useQuery({
    ...getQuizOptions({ path: { quizId } }),
    refetchInterval: ({ state }) =>
      getRefetchDelay(state.data ? [state.data.summary] : [], clock.getTime()),
  });
}

export function useQuizResults(quizId: string) {
  return useQuery(getQuizResultsOptions({ path: { quizId } }));
}

export function useQuizAttempt(quizId: string, attemptId: string) {
  return useQuery(getQuizAttemptOptions({ path: { quizId, attemptId } }));
}

export function useQuizTextAnswers(quizId: string, questionId: string) {
  return useQuery(listQuizTextAnswersOptions({ path: { quizId, questionId } }));
}

/** As a mutation's `onSuccess`, it keeps the mutation pending until the screen shows the result. */
export function useRefreshQuizzes(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateTags(queryClient, ['quiz']);
}

export function useQuizMutations() {
  return {
    saveQuiz: useMutation({
      ...saveQuizMutation(),
      onSuccess: useRefreshQuizzes(),
    }).mutateAsync,
    closeQuiz: useMutation(closeQuizMutation()).mutateAsync,
    deleteQuiz: useMutation(deleteQuizMutation()).mutateAsync,
    markQuizAnswer: useMutation({
      ...markQuizAnswerMutation(),
      onSuccess: useRefreshQuizzes(),
    }).mutateAsync,
    releaseQuiz: useMutation({
      ...releaseQuizMutation(),
      ...useRefreshOnAnyResult(),
    }).mutateAsync,
  };
}

/** It returns the whole mutation, because the quiz's draft follows its state. */
export function useSubmitQuizAttempt() {
  return useMutation({
    ...submitQuizAttemptMutation(),
    ...useRefreshOnAnyResult(),
  });
}

/** A refusal means that the quiz has changed, and a request that timed out may have arrived. */
function useRefreshOnAnyResult() {
  const refreshQuizzes = useRefreshQuizzes();
  return { onSuccess: refreshQuizzes, onError: () => void refreshQuizzes() };
}
