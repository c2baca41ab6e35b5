import { useMemo, useState } from 'react';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';

import { HAS_NATIVE_DRIVER } from '../use-transition-progress';

const CLOSE_DISTANCE = 80;

type DragToClose = { translateY: Animated.Value; panHandlers: GestureResponderHandlers };

/** Follows a downward drag, and calls `onClose` when it ends beyond `CLOSE_DISTANCE`. */
export function useDragToClose(onClose: () => void): DragToClose {
  const [translateY] = useState(() => new Animated.Value(0));

  return useMemo(() => {
    const resetOffset = (): void =>
      Animated.spring(translateY, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }).start();
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_event, { dy }) => {
        if (dy > CLOSE_DISTANCE) onClose();
        resetOffset();
      },
      onPanResponderTerminate: resetOffset,
    });
    return { translateY, panHandlers };
  }, [onClose, translateY]);
}
