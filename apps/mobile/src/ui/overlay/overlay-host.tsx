import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Portal } from 'react-native-paper';

import { InertView } from '../inert-view';
import { useStyles } from './overlay.styles';

type OverlayStack = {
  openIds: string[];
  /** Pushes `id` and returns the function that removes it. */
  registerOverlay: (id: string) => () => void;
};

const OverlayStackContext = createContext<OverlayStack | null>(null);

/**
 * Draws overlays above `children` in the same native view tree. Native modals are avoided because
 * iOS refuses to present one, or a system picker, while another is being dismissed.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const [openIds, setOpenIds] = useState<string[]>([]);
  const registerOverlay = useCallback((id: string) => {
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((openId) => openId !== id));
  }, []);
  const stack = useMemo(() => ({ openIds, registerOverlay }), [openIds, registerOverlay]);

  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <InertView inert={openIds.length > 0} style={styles.fill}>
          {children}
        </InertView>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** Keeps the calling overlay on the stack while `isOpen`, and returns whether it is the top one. */
export function useIsTopOverlay(isOpen: boolean): boolean {
  const id = useId();
  const stack = useContext(OverlayStackContext);
  if (!stack) throw new Error('useIsTopOverlay requires an OverlayHost ancestor.');
  const { openIds, registerOverlay } = stack;

  useLayoutEffect(() => (isOpen ? registerOverlay(id) : undefined), [id, isOpen, registerOverlay]);

  // An overlay counts as the top one before it is registered, so that `autoFocus` works on mount.
  return isOpen && (!openIds.includes(id) || openIds[openIds.length - 1] === id);
}
