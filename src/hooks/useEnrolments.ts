import { useMutation, useQuery } from '@tanstack/react-query';

import {
  approveEnrolmentMutation,
  changeEnrolmentsMutation,
  declineEnrolmentMutation,
  listPendingEnrolmentsOptions,
} from '../services/generated/@tanstack/react-query.gen';

export function usePendingEnrolments() {
  return useQuery(listPendingEnrolmentsOptions());
}

export function useEnrolmentMutations() {
  return {
    changeEnrolments: useMutation(changeEnrolmentsMutation()).mutateAsync,
    approveEnrolment: useMutation(approveEnrolmentMutation()).mutateAsync,
    declineEnrolment: useMutation(declineEnrolmentMutation()).mutateAsync,
  };
}
