import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { isAccessError } from '../services/apiErrors';
import {
  getSubmission,
  type HomeworkEntry,
  listHomeworkEntries,
  type Submission,
} from '../services/generated';
import {
  createHomeworkMutation,
  deleteHomeworkMutation,
  getHomeworkOptions,
  listDueHomeworkOptions,
  listHomeworkEntriesOptions,
  listHomeworkInfiniteOptions,
  returnSubmissionMutation,
  submitHomeworkMutation,
  updateHomeworkMutation,
} from '../services/generated/@tanstack/react-query.gen';
import { cursorPaging, joinPages } from './paging';

/** Returns the homework of one class, or of all the membership's classes. */
export function useHomeworkList(classId?: string) {
  const query = useInfiniteQuery({
    ...listHomeworkInfiniteOptions({ query: { classId } }),
    ...cursorPaging,
  });
  return joinPages(query);
}

export function useDueHomework() {
  return useQuery(listDueHomeworkOptions());
}

export function useHomework(homeworkId: string) {
  return useQuery(getHomeworkOptions({ path: { homeworkId } }));
}

export function useHomeworkWithEntries(homeworkId: string) {
  const homework = useHomework(homeworkId);
  const entries = useQuery(
    listHomeworkEntriesOptions({ path: { homeworkId } }),
  );
  const error = homework.error ?? entries.error;
  return {
    data:
      homework.data && entries.data && !isAccessError(error)
        ? { homework: homework.data, entries: entries.data.items }
        : undefined,
    error,
    refetch: () => Promise.all([homework.refetch(), entries.refetch()]),
  };
}

export interface MarkingTask {
  submission?: Submission;
  /** The next learner with work to mark, wrapping round to the start of the class. */
  nextEntry?: HomeworkEntry;
}

export function useMarkingTask(homeworkId: string, learnerId: string) {
  return useQuery({
    queryKey: [
      { _id: 'markingTask', tags: ['homework'], homeworkId, learnerId },
    ],
    queryFn: async (): Promise<MarkingTask> => {
      const { items } = (await listHomeworkEntries({ path: { homeworkId } }))
        .data;
      const index = items.findIndex(entry => entry.learnerId === learnerId);
      const submissionId = items[index]?.submissionId;
      return {
        submission: submissionId
          ? (await getSubmission({ path: { submissionId } })).data
          : undefined,
        nextEntry: [...items.slice(index + 1), ...items.slice(0, index)].find(
          ({ status }) => status === 'submitted',
        ),
      };
    },
    // The form starts from this data, so it must never open on a cached revision.
    gcTime: 0,
  });
}

export function useHomeworkMutations() {
  const queryClient = useQueryClient();
  return {
    createHomework: useMutation(createHomeworkMutation()).mutateAsync,
    updateHomework: useMutation(updateHomeworkMutation()).mutateAsync,
    deleteHomework: useMutation(deleteHomeworkMutation()).mutateAsync,
    submitHomework: useMutation({
      ...submitHomeworkMutation(),
      onSuccess: (submission, { path }) =>
        queryClient.setQueryData(
          getHomeworkOptions({ path }).queryKey,
          homework => homework && { ...homework, submission },
        ),
    }).mutateAsync,
    returnSubmission: useMutation(returnSubmissionMutation()).mutateAsync,
  };
}
