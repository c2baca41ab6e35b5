import { memo, type ReactNode } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { HandleProps } from './item-row';
import { MoveButton } from './move-button';

/**
 * `onPressIn` can fire after the pointer has been released, which would start a drag that never
 * ends. A long press is cancelled by the release.
 */
const DRAG_DELAY_MS = 10;

export const DragHandle = memo(function DragHandle({ title, onOpenSheet }: HandleProps): ReactNode {
  const startDrag = useReorderableDrag();
  return (
    <MoveButton
      title={title}
      onOpenSheet={onOpenSheet}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
    />
  );
});
