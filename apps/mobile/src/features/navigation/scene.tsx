import type { PropsWithChildren, ReactNode } from 'react';

/** A modal presentation would cover sheets and toasts on iOS. */
export const SCENE_PRESENTATION = 'card';

/** The native navigators hide a covered screen themselves, and keep its layout. */
export function Scene({ children }: PropsWithChildren): ReactNode {
  return children;
}
