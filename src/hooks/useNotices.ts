import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  createNoticeMutation,
  deleteNoticeMutation,
  getNoticeOptions,
  listNoticesInfiniteOptions,
  updateNoticeMutation,
} from '../services/generated/@tanstack/react-query.gen';
import { useMembership } from '../store/AccountContext';
import { cursorPaging, joinPages } from './paging';
import { useActiveClasses } from './useClasses';

/** Returns one class's notices, or without `classId` all that the membership may see. */
export function useNotices(classId?: string) {
  const query = useInfiniteQuery({
    ...listNoticesInfiniteOptions({ query: { classId } }),
    ...cursorPaging,
  });
  return joinPages(query);
}

export function useNotice(noticeId: string) {
  return useQuery(getNoticeOptions({ path: { noticeId } }));
}

export function useNoticeMutations() {
  return {
    createNotice: useMutation(createNoticeMutation()).mutateAsync,
    updateNotice: useMutation(updateNoticeMutation()).mutateAsync,
    deleteNotice: useMutation(deleteNoticeMutation()).mutateAsync,
  };
}

/** Returns whether the membership can post to `classId`, or without it to any audience. */
export function useCanPostNotice(classId?: string): boolean {
  const { role } = useMembership();
  const hasActiveClass = useActiveClasses(classId).length > 0;
  return (
    (role === 'admin' && !classId) || (role !== 'learner' && hasActiveClass)
  );
}
