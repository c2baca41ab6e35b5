import { spacing } from '@wayword/tokens';
import { memo, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InertView } from '../inert-view';
import { KeyboardAvoider } from '../keyboard-avoider';
import { useTransitionProgress } from '../use-transition-progress';
import { useIsTopOverlay } from './overlay-stack';
import { useStyles } from './overlay.styles';
import { useModalBehavior } from './use-modal-behavior';

const entryOffsets = { bottom: 2 * spacing.xxxl, center: spacing.md };

export type OverlayProps = {
  visible: boolean;
  onClose: () => void;
  /** The accessible name of the dialog. */
  label: string;
  placement: 'bottom' | 'center';
  children: ReactNode;
};

/** Keeps the last visible `children` during the exit transition, when callers have reset theirs. */
const RetainedContent = memo(
  function RetainedContent({ children }: Pick<OverlayProps, 'visible' | 'children'>) {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.visible,
);

export function OverlayLayer({
  visible,
  onClose,
  onExited,
  label,
  placement,
  children,
}: OverlayProps & { onExited: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTop = useIsTopOverlay(visible);
  const progress = useTransitionProgress(visible, { initiallyActive: false, onExited });
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [entryOffsets[placement], 0],
  });
  useModalBehavior(isTop, onClose);

  return (
    <InertView
      inert={!isTop}
      // A phone delivers a second tap that was hit-tested before `pointerEvents` changed.
      onStartShouldSetResponderCapture={() => !visible}
      style={[styles.layer, !visible && styles.exitingLayer]}
    >
      <KeyboardAvoider
        bottomInset={insets.bottom}
        style={[styles.fill, styles[placement], { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View aria-hidden style={[styles.scrim, { opacity: progress }]}>
          <Pressable tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        </Animated.View>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.surface, { opacity: progress, transform: [{ translateY }] }]}
        >
          <RetainedContent visible={visible}>{children}</RetainedContent>
        </Animated.View>
      </KeyboardAvoider>
    </InertView>
  );
}
