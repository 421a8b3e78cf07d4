import { useMemo } from 'react';
import * as v from 'valibot';

import { useAccount, useMembership } from '../store/AccountContext';
import { useServices } from '../store/ServicesContext';

const CONDITION = 'user_id = ? AND membership_id = ? AND key = ?';

/** Keeps one form's unsent input in SQLite, so that it survives a restart. `schema` must be a constant. */
export function useStoredDraft<Value>(
  key: string,
  schema: v.GenericSchema<Value>,
) {
  const { database } = useServices();
  const userId = useAccount().id;
  const membershipId = useMembership().id;
  return useMemo(() => {
    const rowKey = [userId, membershipId, key];
    return {
      readDraft: (): Value | undefined => {
        const [row] = database.selectRows<{ body: string }>(
          `SELECT body FROM form_drafts WHERE ${CONDITION}`,
          rowKey,
        );
        const body: unknown = row && JSON.parse(row.body);
        return v.is(schema, body) ? body : undefined;
      },
      /** Throws if SQLite cannot store `value`. */
      saveDraft: (value: Value) =>
        database.runStatement(
          'INSERT OR REPLACE INTO form_drafts (user_id, membership_id, key, body) VALUES (?, ?, ?, ?)',
          [...rowKey, JSON.stringify(value)],
        ),
      deleteDraft: () =>
        database.runStatement(
          `DELETE FROM form_drafts WHERE ${CONDITION}`,
          rowKey,
        ),
    };
  }, [database, userId, membershipId, key, schema]);
}
