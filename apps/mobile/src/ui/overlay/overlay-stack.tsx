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

type OverlayStack = {
  openIds: string[];
  /** Pushes `id` and returns the function that removes it. */
  registerOverlay: (id: string) => () => void;
};

const OverlayStackContext = createContext<OverlayStack | null>(null);

export function OverlayStackProvider({ children }: PropsWithChildren): ReactNode {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const registerOverlay = useCallback((id: string) => {
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((openId) => openId !== id));
  }, []);
  const stack = useMemo(() => ({ openIds, registerOverlay }), [openIds, registerOverlay]);

  return <OverlayStackContext value={stack}>{children}</OverlayStackContext>;
}

function useOverlayStack(): OverlayStack {
  const stack = useContext(OverlayStackContext);
  if (!stack) throw new Error('useOverlayStack requires a UiProvider ancestor.');
  return stack;
}

export function useHasOpenOverlay(): boolean {
  return useOverlayStack().openIds.length > 0;
}

/** Keeps the calling overlay on the stack while `isOpen`, and returns whether it is the top one. */
export function useIsTopOverlay(isOpen: boolean): boolean {
  const id = useId();
  const { openIds, registerOverlay } = useOverlayStack();

  useLayoutEffect(() => (isOpen ? registerOverlay(id) : undefined), [id, isOpen, registerOverlay]);

  // An overlay counts as the top one before it is registered, so that `autoFocus` works on mount.
  return isOpen && (!openIds.includes(id) || openIds[openIds.length - 1] === id);
}
