import { motion } from '@wayword/tokens';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type {
  ReorderableListDragEndEvent,
  ReorderableListProps,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { playLightHaptic } from '@/ui/haptics';

export const DROP_ANIMATION_MS = motion.fast;
/** The list skips `onReorder` when a row is released exactly on its slot's pixel. */
const REORDER_TIMEOUT_MS = 3 * DROP_ANIMATION_MS;
const MAX_TAP_DURATION_MS = 300;

type Drop = ReorderableListDragEndEvent;
type Drag = { startedAt: number; drop: Drop | null };

type DragSessionOptions<Row> = {
  rows: Row[];
  /** Receives the rows that the indexes of `drop` refer to. */
  onDrop: (rows: Row[], drop: Drop) => void;
  /** Called for a short drag that ended where it began. */
  onTap: (row: Row) => void;
};

type DragSession<Row> = {
  /** Frozen during a drag, so that another member's edit cannot change what an index means. */
  rows: Row[];
  /** Changes when every cell must remount to drop the translation that a drag left on it. */
  cellGeneration: number;
  handlers: Pick<ReorderableListProps<Row>, 'onDragStart' | 'onDragEnd' | 'onReorder'>;
};

/** Turns the reorderable list's events into exactly one `onDrop` or `onTap` per drag. */
export function useDragSession<Row>({
  rows,
  onDrop,
  onTap,
}: DragSessionOptions<Row>): DragSession<Row> {
  const [drag, setDrag] = useState<Drag | null>(null);
  const [frozenRows, setFrozenRows] = useState<Row[] | null>(null);
  const [cellGeneration, setCellGeneration] = useState(0);
  if (drag && !frozenRows) setFrozenRows(rows);
  if (!drag && frozenRows) setFrozenRows(null);
  const shownRows = frozenRows ?? rows;

  const beginDrag = useCallback(() => {
    playLightHaptic();
    setDrag({ startedAt: Date.now(), drop: null });
  }, []);
  const releaseDrag = useCallback(
    (drop: Drop) => setDrag((current) => current && { ...current, drop }),
    [],
  );

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(beginDrag);
  }, [beginDrag]);
  const onDragEnd = useCallback(
    (drop: Drop) => {
      'worklet';
      scheduleOnRN(releaseDrag, drop);
    },
    [releaseDrag],
  );

  function onReorder(drop: Drop): void {
    if (!drag) return;
    setDrag(null);
    onDrop(shownRows, drop);
  }

  const finishWithoutReorder = useEffectEvent((drop: Drop, startedAt: number) => {
    const row = shownRows[drop.from];
    if (drop.from !== drop.to) {
      setCellGeneration(cellGeneration + 1);
      onReorder(drop);
      return;
    }
    setDrag(null);
    if (row && Date.now() - startedAt < MAX_TAP_DURATION_MS) onTap(row);
  });
  useEffect(() => {
    if (!drag?.drop) return;
    const { drop, startedAt } = drag;
    const delayMs = drop.from === drop.to ? 0 : REORDER_TIMEOUT_MS;
    const timeout = setTimeout(() => finishWithoutReorder(drop, startedAt), delayMs);
    return () => clearTimeout(timeout);
  }, [drag]);

  return { rows: shownRows, cellGeneration, handlers: { onDragStart, onDragEnd, onReorder } };
}
