import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirm } from './confirm';
import { useUnloadWarning } from './use-unload-warning';

const discardConfirmation = {
  title: 'Discard your changes?',
  message: 'What you typed here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Returns a function that resolves to whether the user agrees to discard what they typed. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const requestConfirmation = useConfirm();
  return () => requestConfirmation(discardConfirmation);
}

/**
 * While `hasChanges`, asks before the screen is closed by its header, a swipe or Android's back
 * button. Call the returned function after a save, before navigating away.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isDisabledRef = useRef(false);

  useUnloadWarning(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave = isDisabledRef.current || (await confirmDiscard());
    if (canLeave) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}

/** For a sheet with a form: returns a function that asks before `onClose` while `hasChanges`. */
export function useGuardedClose(hasChanges: boolean, onClose: () => void): () => Promise<void> {
  const confirmDiscard = useDiscardConfirmation();
  useUnloadWarning(hasChanges);
  return async function requestClose() {
    if (!hasChanges || (await confirmDiscard())) onClose();
  };
}
