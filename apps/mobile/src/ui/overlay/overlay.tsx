import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { OverlayLayer, type OverlayProps } from './overlay-layer';
import { useOverlayRegistration } from './overlay-stack';

/** A modal surface over a scrim. `children` are mounted only while it is open or closing. */
export function Overlay(props: OverlayProps): ReactNode {
  const { visible } = props;
  const id = useOverlayRegistration(visible);
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  if (!isMounted) return null;
  return (
    <Portal>
      <OverlayLayer {...props} id={id} onExited={() => setIsMounted(false)} />
    </Portal>
  );
}
