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

/** Animates to 1 while `isActive`, else to 0. With reduced motion the value changes at once. */
export function useTransitionProgress(
  isActive: boolean,
  { initiallyActive = isActive, onExited }: TransitionOptions = {},
): Animated.Value {
  const [progress] = useState(() => new Animated.Value(initiallyActive ? 1 : 0));
  const isMotionReduced = useIsMotionReduced();
  const notifyExited = useEffectEvent(() => onExited?.());

  useEffect(() => {
    const duration = isActive ? durations.standard : durations.fast;
    const animation = Animated.timing(progress, {
      toValue: isActive ? 1 : 0,
      duration: isMotionReduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start(({ finished }) => {
      if (finished && !isActive) notifyExited();
    });
    return () => animation.stop();
  }, [isActive, isMotionReduced, progress]);

  return progress;
}
