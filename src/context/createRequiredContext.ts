import { type Context, createContext, useContext } from 'react';

/** A context, and a hook for it that throws outside its provider. */
export function createRequiredContext<Value>(contextName: string): [Context<Value | undefined>, () => Value] {
  const RequiredContext = createContext<Value | undefined>(undefined);
  function useRequiredContext(): Value {
    const value = useContext(RequiredContext);
    if (value === undefined) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }
  return [RequiredContext, useRequiredContext];
}
