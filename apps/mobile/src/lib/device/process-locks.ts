import type { Locks } from '../adapters';

/** Locks within one JavaScript process, granted in the order requested. */
export function createProcessLocks(): Locks {
  const lastTasks = new Map<string, Promise<unknown>>();
  return {
    async runExclusive(name, task) {
      const result = (lastTasks.get(name) ?? Promise.resolve()).then(task, task);
      lastTasks.set(name, result);
      try {
        return await result;
      } finally {
        if (lastTasks.get(name) === result) lastTasks.delete(name);
      }
    },
  };
}
