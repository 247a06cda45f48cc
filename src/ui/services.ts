import { createContext, useContext } from 'react';
import type { Context } from '@/services/context';

export const ServicesContext = createContext<Context | null>(null);

/** The first argument of every service. */
export function useServices(): Context {
  const ctx = useContext(ServicesContext);
  if (!ctx) throw new Error('useServices needs Boot above it');
  return ctx;
}
