import { useCallback, useState } from 'react';

import { describeError } from '@/lib/api/api-error';
import type { Actions } from '@/lib/runtime/actions';
import { useActions } from '@/lib/runtime/use-actions';
import { useToast } from '@/ui/toast';

type RunAction = (task: (actions: Actions) => unknown) => Promise<void>;

/** Returns a function that starts `task` at once and shows its error, if any, in a toast. */
export function useRunAction(): RunAction {
  const actions = useActions();
  const showToast = useToast();
  return useCallback(
    async (task) => {
      try {
        await task(actions);
      } catch (error) {
        showToast(describeError(error));
      }
    },
    [actions, showToast],
  );
}

/** `useRunAction`, and whether its task is still running. */
export function usePendingAction(): [isPending: boolean, runAction: RunAction] {
  const runAction = useRunAction();
  const [isPending, setIsPending] = useState(false);

  const runPendingAction: RunAction = async (task) => {
    setIsPending(true);
    await runAction(task);
    setIsPending(false);
  };

  return [isPending, runPendingAction];
}
