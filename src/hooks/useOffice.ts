import { useMutation, useQuery } from '@tanstack/react-query';

import {
  getOfficeSummaryOptions,
  updateMasjidMutation,
} from '../services/generated/@tanstack/react-query.gen';
import { useAccountRefetch } from './useAuthentication';

export function useOfficeSummary() {
  return useQuery(getOfficeSummaryOptions());
}

export function useOfficeMutations() {
  return {
    updateMasjid: useMutation({
      ...updateMasjidMutation(),
      ...useAccountRefetch(),
    }).mutateAsync,
  };
}
