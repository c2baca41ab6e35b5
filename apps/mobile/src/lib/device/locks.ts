import type { Locks } from '../adapters';
import { createProcessLocks } from './process-locks';

export function createLocks(): Locks {
  return createProcessLocks();
}
