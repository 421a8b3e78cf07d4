import * as v from 'valibot';

import type { KeyValueStorage } from '../platform/storage';
import { createObservable, type Observable } from '../utils/observable';

export interface Preference<Value> extends Observable<Value> {
  /** Applies `value` at once, and resolves when it is stored. */
  save: (value: Value) => Promise<void>;
}

/** Loads the JSON value at `key`, or `defaultValue` if none that matches `schema` is stored. */
export async function loadPreference<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<Value>,
  defaultValue: NoInfer<Value>,
): Promise<Preference<Value>> {
  const storedValue: unknown = JSON.parse(
    (await storage.getItem(key)) ?? 'null',
  );
  const { get, set, subscribe } = createObservable(
    v.is(schema, storedValue) ? storedValue : defaultValue,
  );
  return {
    get,
    subscribe,
    save: value => {
      set(value);
      return storage.setItem(key, JSON.stringify(value));
    },
  };
}
