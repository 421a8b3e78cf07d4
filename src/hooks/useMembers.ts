import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { MemberGroup } from '../services/generated';
import {
  changeMemberRoleMutation,
  createLearnerMutation,
  detachMemberLoginMutation,
  eraseMemberMutation,
  getMemberOptions,
  listClassMembersOptions,
  listMembersInfiniteOptions,
  listStaffOptions,
  removeMemberMutation,
  restoreMemberMutation,
  updateMemberMutation,
} from '../services/generated/@tanstack/react-query.gen';
import { cursorPaging, joinPages } from './paging';
import { useAccountRefetch } from './useAuthentication';

const SEARCH_DELAY_MS = 200;

/** Searches after a pause in typing, and keeps the previous result until the next arrives. */
export function useMembers(group: MemberGroup, searchText: string) {
  const [search, setSearch] = useState(searchText);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchText]);
  const query = useInfiniteQuery({
    ...listMembersInfiniteOptions({
      query: { group, search: search || undefined },
    }),
    ...cursorPaging,
    placeholderData: previousData => previousData,
  });
  return joinPages(query);
}

export function useMember(memberId: string) {
  return useQuery(getMemberOptions({ path: { memberId } }));
}

export function useStaff() {
  return useQuery(listStaffOptions());
}

export function useClassMembers(classId: string) {
  return useQuery(listClassMembersOptions({ path: { classId } }));
}

export function useMemberMutations() {
  // An admin can rename, demote and remove their own membership.
  const accountRefetch = useAccountRefetch();
  return {
    createLearner: useMutation(createLearnerMutation()).mutateAsync,
    updateMember: useMutation({ ...updateMemberMutation(), ...accountRefetch })
      .mutateAsync,
    changeRole: useMutation({
      ...changeMemberRoleMutation(),
      ...accountRefetch,
    }).mutateAsync,
    removeMember: useMutation({ ...removeMemberMutation(), ...accountRefetch })
      .mutateAsync,
    restoreMember: useMutation(restoreMemberMutation()).mutateAsync,
    eraseMember: useMutation(eraseMemberMutation()).mutateAsync,
    detachLogin: useMutation(detachMemberLoginMutation()).mutateAsync,
  };
}
