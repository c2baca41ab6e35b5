import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isActive`, Android's back button calls `onClose` instead of navigating. */
export function useModalBehavior(isActive: boolean, onClose: () => void): void {
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
