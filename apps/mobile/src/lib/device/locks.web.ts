import type { Locks } from '../adapters';
import { createProcessLocks } from './process-locks';

/** Web Locks span tabs, but exist only in secure contexts (https and localhost). */
export function createLocks(): Locks {
  if (!window.isSecureContext) return createProcessLocks();
  return { runExclusive: async (name, task) => navigator.locks.request(`wayword/${name}`, task) };
}
