import { useCallback, useState, useSyncExternalStore } from 'react';

import type { MarkStatus, RegisterEntry } from '../services/generated';
import type { DraftMarks } from '../services/register/RegisterDrafts';
import type { RegisterKey } from '../services/register/registerKey';
import {
  listDefaultMarks,
  type RegisterView,
} from '../services/register/registerView';
import { useRegisterSync } from '../store/RegisterSyncContext';
import { usePlatform } from '../store/ServicesContext';

/** Returns a value selected from the draft. The component renders again only when it changes. */
export function useDraft<Selection>(
  key: RegisterKey,
  select: (marks: DraftMarks) => Selection,
): Selection {
  const { drafts } = useRegisterSync();
  return useSyncExternalStore(drafts.subscribeToMarks, () =>
    select(drafts.getMarks(key)),
  );
}

/** Returns the actions on one register. Haptics confirm only what SQLite has stored. */
export function useRegisterEditor(key: RegisterKey) {
  const { haptics } = usePlatform();
  const { drafts, queue, sender } = useRegisterSync();
  const [hasStorageFailed, setHasStorageFailed] = useState(false);

  const runWrite = useCallback((write: () => void) => {
    try {
      write();
      setHasStorageFailed(false);
    } catch {
      setHasStorageFailed(true);
    }
  }, []);

  const setStatus = useCallback(
    (entry: RegisterEntry, status: MarkStatus) =>
      runWrite(() => {
        drafts.setStatus(key, entry, status);
        haptics.playSelection();
      }),
    [runWrite, drafts, key, haptics],
  );

  const saveRegister = (view: RegisterView, className: string) =>
    runWrite(() => {
      queue.enqueueDraft(key, className, listDefaultMarks(view));
      haptics.playSuccess();
      void sender.flushQueue();
    });

  const discardDraft = () => runWrite(() => drafts.discardDraft(key));

  return { hasStorageFailed, setStatus, saveRegister, discardDraft };
}
