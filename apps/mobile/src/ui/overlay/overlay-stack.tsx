import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

type OverlayStack = {
  getTopId: () => string | undefined;
  /** Pushes `id` and returns the function that removes it. */
  pushOverlay: (id: string) => () => void;
  subscribe: (listener: () => void) => () => void;
};

function createOverlayStack(): OverlayStack {
  const listeners = new Set<() => void>();
  let openIds: string[] = [];

  function setOpenIds(ids: string[]): void {
    openIds = ids;
    for (const listener of listeners) listener();
  }

  return {
    getTopId: () => openIds[openIds.length - 1],
    pushOverlay(id) {
      setOpenIds([...openIds, id]);
      return () => setOpenIds(openIds.filter((openId) => openId !== id));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The value is constant, because React searches the whole app for a changed context's readers. */
const OverlayStackContext = createContext<OverlayStack | null>(null);

export function OverlayStackProvider({ children }: PropsWithChildren): ReactNode {
  const [stack] = useState(createOverlayStack);
  return <OverlayStackContext value={stack}>{children}</OverlayStackContext>;
}

function useOverlayStack(): OverlayStack {
  const stack = useContext(OverlayStackContext);
  if (!stack) throw new Error('useOverlayStack requires a UiProvider ancestor.');
  return stack;
}

/** Keeps the calling overlay on the stack while `isOpen`, and returns its id. */
export function useOverlayRegistration(isOpen: boolean): string {
  const id = useId();
  const { pushOverlay } = useOverlayStack();
  useLayoutEffect(() => (isOpen ? pushOverlay(id) : undefined), [id, isOpen, pushOverlay]);
  return id;
}

export function useHasOpenOverlay(): boolean {
  const { subscribe, getTopId } = useOverlayStack();
  return useSyncExternalStore(subscribe, () => getTopId() !== undefined);
}

export function useIsTopOverlay(id: string): boolean {
  const { subscribe, getTopId } = useOverlayStack();
  return useSyncExternalStore(subscribe, () => getTopId() === id);
}
