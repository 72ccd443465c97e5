import { type Context, use } from 'react';

export function useRequiredContext<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (value === undefined) throw new Error('useRequiredContext was called outside a provider of its context');
  return value;
}
