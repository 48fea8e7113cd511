import { type Context, createContext, use } from 'react';

/** Creates a context with no default value, and the hook that reads it. */
export function createRequiredContext<T>(
  contextName: string
): readonly [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  context.displayName = contextName;

  function useRequiredContext(): T {
    const value = use(context);
    if (value === null) throw new Error(`${contextName} has no provider`);
    return value;
  }

  return [context, useRequiredContext];
}
