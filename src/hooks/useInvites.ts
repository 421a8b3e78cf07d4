import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import {
  createInviteMutation,
  createJoinLinkMutation,
  createLoginInviteMutation,
  listInvitesInfiniteOptions,
  listJoinLinksInfiniteOptions,
  resendInviteMutation,
  revokeInviteMutation,
  revokeJoinLinkMutation,
} from '../services/generated/@tanstack/react-query.gen';
import { cursorPaging, joinPages } from './paging';

export function useInvites() {
  const query = useInfiniteQuery({
    ...listInvitesInfiniteOptions(),
    ...cursorPaging,
  });
  return joinPages(query);
}

export function useJoinLinks() {
  const query = useInfiniteQuery({
    ...listJoinLinksInfiniteOptions(),
    ...cursorPaging,
  });
  return joinPages(query);
}

export function useInviteMutations() {
  return {
    createInvite: useMutation(createInviteMutation()).mutateAsync,
    createLoginInvite: useMutation(createLoginInviteMutation()).mutateAsync,
    resendInvite: useMutation(resendInviteMutation()).mutateAsync,
    revokeInvite: useMutation(revokeInviteMutation()).mutateAsync,
  };
}

export function useJoinLinkMutations() {
  return {
    createJoinLink: useMutation(createJoinLinkMutation()).mutateAsync,
    revokeJoinLink: useMutation(revokeJoinLinkMutation()).mutateAsync,
  };
}
