import { useMutation, useQuery } from '@tanstack/react-query';

import {
  getOfficeSummaryOptions,
  updateMasjidMutation,
} from '../services/generated/@tanstack/react-query.gen';
import { useServices } from '../store/ServicesContext';

export function useOfficeSummary() {
  return useQuery(getOfficeSummaryOptions());
}

/** Returns the mutation options that refetch the account, which is outside the query cache. */
export function useAccountRefetch() {
  const { auth } = useServices();
  return { onSuccess: () => void Promise.allSettled([auth.refreshAccount()]) };
}

export function useUpdateMasjid() {
  return useMutation({ ...updateMasjidMutation(), ...useAccountRefetch() })
    .mutateAsync;
}
