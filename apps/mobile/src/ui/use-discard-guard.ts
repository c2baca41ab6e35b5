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

/**
 * While `hasChanges`, asks before the screen is closed by its header, a swipe or Android's back
 * button. Call the returned function after a save, before navigating away.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isDisabledRef = useRef(false);

  useUnloadWarning(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave = isDisabledRef.current || (await requestConfirmation(discardConfirmation));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}

/** For a sheet with a form: returns a function that asks before `onClose` while `hasChanges`. */
export function useGuardedClose(hasChanges: boolean, onClose: () => void): () => Promise<void> {
  const requestConfirmation = useConfirm();
  return async function requestClose() {
    if (!hasChanges || (await requestConfirmation(discardConfirmation))) onClose();
  };
}
