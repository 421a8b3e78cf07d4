import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import type { Option } from '../components/common/OptionSheet';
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
import { useClasses } from './useClasses';

export function useInvites() {
  const query = useInfiniteQuery({
    ...listInvitesInfiniteOptions(),
    ...cursorPaging,
    select: undefined,
  });
  return joinPages(query);
}

export function useJoinLinks() {
  const query = useInfiniteQuery({
    ...listJoinLinksInfiniteOptions(),
    ...cursorPaging,
    select: undefined,
  });
  return joinPages(query);
}

export function useInviteActions() {
  return {
    createInvite: useMutation(createInviteMutation()).mutateAsync,
    createLoginInvite: useMutation(createLoginInviteMutation()).mutateAsync,
    resendInvite: useMutation(resendInviteMutation()).mutateAsync,
    revokeInvite: useMutation(revokeInviteMutation()).mutateAsync,
  };
}

export function useJoinLinkActions() {
  return {
    createJoinLink: useMutation(createJoinLinkMutation()).mutateAsync,
    revokeJoinLink: useMutation(revokeJoinLinkMutation()).mutateAsync,
  };
}

/** Returns the classes that are not archived, after an option whose value is empty. */
export function useOptionalClassOptions(emptyLabel: string): Option<string>[] {
  const classes = useClasses().data ?? [];
  return [
    { value: '', label: emptyLabel },
    ...classes
      .filter(({ isArchived }) => !isArchived)
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
}
