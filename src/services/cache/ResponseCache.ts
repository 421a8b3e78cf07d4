import * as v from 'valibot';

import type { SqlDatabase } from '../../platform/storage';
import { createObservable } from '../../utils/observable';

export interface TimestampedResponse {
  readAt: string;
}

/** A response that the app keeps in SQLite, so that it renders with no network. */
export interface CachedResource<Value extends TimestampedResponse> {
  /** The membership that may see the response, or `ACCOUNT_SCOPE`. */
  scope: string;
  key: string;
  /** The OpenAPI tags whose invalidation refetches it. */
  tags: string[];
  schema: v.GenericSchema<Value>;
  fetchResponse: () => Promise<{ data: Value }>;
}

export const ACCOUNT_SCOPE = 'account';

export class ResponseCache {
  private readonly revision = createObservable(0);
  /** Parsed bodies, which keep their identity until the stored row changes. */
  private readonly parsedValues = new Map<string, unknown>();
  private clearCount = 0;

  readonly subscribe = this.revision.subscribe;

  constructor(private readonly database: SqlDatabase) {}

  read<Value extends TimestampedResponse>(
    resource: CachedResource<Value>,
  ): Value | undefined {
    const id = getResourceId(resource);
    if (!this.parsedValues.has(id)) {
      const [row] = this.database.selectRows<{ body: string }>(
        'SELECT body FROM cached_responses WHERE scope = ? AND key = ?',
        [resource.scope, resource.key],
      );
      const body: unknown = row && JSON.parse(row.body);
      this.parsedValues.set(id, v.is(resource.schema, body) ? body : undefined);
    }
    return this.parsedValues.get(id) as Value | undefined;
  }

  /** Stores `value`, unless the server read the stored response later. */
  write<Value extends TimestampedResponse>(
    resource: CachedResource<Value>,
    value: Value,
  ): void {
    this.database.runStatement(
      `INSERT INTO cached_responses (scope, key, body, read_at_ms) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET body = excluded.body, read_at_ms = excluded.read_at_ms
       WHERE excluded.read_at_ms >= read_at_ms`,
      [
        resource.scope,
        resource.key,
        JSON.stringify(value),
        Date.parse(value.readAt),
      ],
    );
    this.parsedValues.delete(getResourceId(resource));
    this.revision.set(this.revision.get() + 1);
  }

  /** Fetches and stores `resource`. A response that arrives after `clear` is not stored. */
  async refresh<Value extends TimestampedResponse>(
    resource: CachedResource<Value>,
  ): Promise<Value> {
    const initialClearCount = this.clearCount;
    const { data } = await resource.fetchResponse();
    if (this.clearCount === initialClearCount) {
      this.write(resource, data);
    }
    return data;
  }

  /** Deletes the responses of `scope` that were read before `readAt`. Open screens keep theirs. */
  deleteOlderResponses(scope: string, readAt: string): void {
    this.database.runStatement(
      'DELETE FROM cached_responses WHERE scope = ? AND read_at_ms < ?',
      [scope, Date.parse(readAt)],
    );
  }

  deleteOtherScopes(retainedScopes: string[]): void {
    this.database.runStatement(
      'DELETE FROM cached_responses WHERE scope NOT IN (SELECT value FROM json_each(?))',
      [JSON.stringify(retainedScopes)],
    );
  }

  clear(): void {
    this.clearCount += 1;
    this.parsedValues.clear();
    this.deleteOtherScopes([]);
  }
}

export function getResourceId(resource: { scope: string; key: string }) {
  return `${resource.scope}/${resource.key}`;
}
