import { createContext, useContext } from 'react';

import type { Adapters } from '../adapters';
import type { Runtime } from './create-runtime';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeProvider ancestor.');
  return runtime;
}

export function useAdapters(): Adapters {
  return useRuntime().services.adapters;
}
