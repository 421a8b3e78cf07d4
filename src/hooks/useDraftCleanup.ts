import { useEffect } from 'react';

import { deleteOrphanedDrafts } from '../services/database/orphanedDrafts';
import { useAccount } from '../store/AccountContext';
import { useServices } from '../store/ServicesContext';

/** Deletes orphaned drafts on mount. After a failure the next launch tries again. */
export function useDraftCleanup(): void {
  const services = useServices();
  const userId = useAccount().id;
  useEffect(() => {
    deleteOrphanedDrafts(services, userId).catch(() => undefined);
  }, [services, userId]);
}
