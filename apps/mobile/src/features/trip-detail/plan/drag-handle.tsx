import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '@/ui/icon-button';

import { useStyles } from './drag-handle.styles';
import type { HandleProps } from './item-row';

/**
 * `onPressIn` can fire after the pointer has been released, which would start a drag that never
 * ends. A long press is cancelled by the release.
 */
const DRAG_DELAY_MS = 10;

/** Starts a drag. A keyboard or a screen reader opens the move sheet instead. */
export function DragHandle({ item, onOpenSheet }: HandleProps): ReactNode {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  return (
    <IconButton
      icon={GripVertical}
      color="textMuted"
      label={`Move: ${item.title}`}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      onPress={() => onOpenSheet({ kind: 'move', item })}
      style={styles.handle}
    />
  );
}
