import type { ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useTransitionProgress } from '../use-transition-progress';

export type FadeViewProps = ViewProps & {
  visible: boolean;
  /** How far below its position the view is when hidden. */
  offset?: number;
  onExited?: () => void;
};

/** Fades in on mount, and then in or out whenever `visible` changes. */
export function FadeView({
  visible,
  offset = 0,
  onExited,
  style,
  ...viewProps
}: FadeViewProps): ReactNode {
  const progress = useTransitionProgress(visible, { initiallyActive: false, onExited });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offset, 0] });
  return (
    <Animated.View
      {...viewProps}
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
    />
  );
}
