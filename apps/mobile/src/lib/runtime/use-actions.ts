import type { Actions } from './actions';
import { useRuntime } from './runtime-context';

/** The object and its functions keep their identity for the life of the app. */
export function useActions(): Actions {
  return useRuntime().actions;
}
