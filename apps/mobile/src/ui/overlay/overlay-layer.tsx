import { spacing } from '@wayword/tokens';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoider } from '../keyboard-avoider';
import { FadeView } from './fade-view';
import { ModalRegion } from './modal-region';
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

type OverlayLayerProps = OverlayProps & { id: string; onExited: () => void };

export function OverlayLayer({
  id,
  visible,
  onClose,
  onExited,
  label,
  placement,
  children,
}: OverlayLayerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTop = useIsTopOverlay(id);
  useModalBehavior(isTop, onClose);

  return (
    <ModalRegion isActive={isTop}>
      <FadeView visible={visible} aria-hidden style={styles.scrim}>
        <RetainedContent visible={visible}>
          <Pressable tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        </RetainedContent>
      </FadeView>
      <KeyboardAvoider
        bottomInset={insets.bottom}
        style={[styles.frame, styles[placement], { paddingTop: insets.top + spacing.xl }]}
      >
        <FadeView
          visible={visible}
          offset={entryOffsets[placement]}
          onExited={onExited}
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={styles.surface}
        >
          <RetainedContent visible={visible}>{children}</RetainedContent>
        </FadeView>
      </KeyboardAvoider>
    </ModalRegion>
  );
}
