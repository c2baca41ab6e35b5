import { createContext, memo, useContext, type ReactNode } from 'react';
import type { PointerEvent } from 'react-native';

import type { HandleProps } from '../item-row';
import { MoveButton } from '../move-button';
import { useStyles } from './pointer-drag-handle.styles';
import type { StartDrag } from './use-pointer-drag';

const PRIMARY_BUTTON = 0;

export const StartDragContext = createContext<StartDrag | null>(null);

export const PointerDragHandle = memo(function PointerDragHandle({
  itemId,
  ...props
}: HandleProps): ReactNode {
  const styles = useStyles();
  const startDrag = useContext(StartDragContext);

  function handlePointerDown({ nativeEvent: { button, pointerId, clientY } }: PointerEvent): void {
    if (button === PRIMARY_BUTTON) startDrag?.(itemId, { pointerId, clientY });
  }

  return <MoveButton {...props} onPointerDown={handlePointerDown} style={styles.handle} />;
});
