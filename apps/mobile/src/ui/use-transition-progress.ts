import { durations } from '@wayword/tokens';
import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useIsMotionReduced } from './theme/reduced-motion';

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

type TransitionOptions = {
  /** The state to animate from on mount. */
  initiallyActive?: boolean;
  onExited?: () => void;
};

/** The milliseconds that a transition to `isActive` takes: none with reduced motion. */
export function useTransitionDuration(isActive: boolean): number {
  if (useIsMotionReduced()) return 0;
  return isActive ? durations.standard : durations.fast;
}

/** Animates to 1 while `isActive`, else to 0. */
export function useTransitionProgress(
  isActive: boolean,
  { initiallyActive = isActive, onExited }: TransitionOptions = {},
): Animated.Value {
  const [progress] = useState(() => new Animated.Value(initiallyActive ? 1 : 0));
  const duration = useTransitionDuration(isActive);
  const notifyExited = useEffectEvent(() => onExited?.());

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isActive ? 1 : 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start(({ finished }) => {
      if (finished && !isActive) notifyExited();
    });
    return () => animation.stop();
  }, [duration, isActive, progress]);

  return progress;
}
