import { createContext, use } from 'react';

/** Returns a context and the hook that reads it. The hook throws when there is no provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = use(Context);
    if (value === undefined) {
      throw new Error(`${name} has no provider above this component`);
    }
    return value;
  }
  return [Context, useValue] as const;
}
