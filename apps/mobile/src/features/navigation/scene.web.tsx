import { useIsFocused } from 'expo-router';
import type { CSSProperties, PropsWithChildren, ReactNode } from 'react';

/**
 * Any opaque presentation gives the covered screen `display: none`. Its virtualised list then
 * measures every row as zero, mounts them all and loses its scroll position.
 */
export const SCENE_PRESENTATION = 'transparentModal';

const focusedStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};
const coveredStyle: CSSProperties = { ...focusedStyle, visibility: 'hidden' };

/** Hides a covered screen from sight, focus and screen readers while keeping its layout. */
export function Scene({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <div inert={!isFocused} style={isFocused ? focusedStyle : coveredStyle}>
      {children}
    </div>
  );
}
