import { durations } from '@wayword/tokens';
import { useMemo, useRef, useState } from 'react';
import type {
  ReorderableListDragEndEvent,
  ReorderableListProps,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { playLightHaptic } from '@/ui/haptics';

import { useLatest } from './use-latest';

export const DROP_ANIMATION_MS = durations.fast;
/** The list skips `onReorder` when a row is released exactly on its slot's pixel. */
const REORDER_TIMEOUT_MS = 3 * DROP_ANIMATION_MS;
const MAX_TAP_DURATION_MS = 300;

type Drop = ReorderableListDragEndEvent;
type Drag<Row> = { rows: Row[]; startedAt: number };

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
  /** By index. A version changes when its cell must remount to lose a drag's translation. */
  cellVersions: number[];
  /** Stable, so that they do not render the list again. */
  handlers: Required<Pick<ReorderableListProps<Row>, 'onDragStart' | 'onDragEnd' | 'onReorder'>>;
};

function incrementVersions(versions: number[], { from, to }: Drop): number[] {
  const nextVersions = [...versions];
  for (let index = Math.min(from, to); index <= Math.max(from, to); index += 1) {
    nextVersions[index] = (versions[index] ?? 0) + 1;
  }
  return nextVersions;
}

/** Turns the reorderable list's events into at most one `onDrop` or `onTap` per drag. */
export function useDragSession<Row>(options: DragSessionOptions<Row>): DragSession<Row> {
  const [frozenRows, setFrozenRows] = useState<Row[] | null>(null);
  const [cellVersions, setCellVersions] = useState<number[]>([]);
  const dragRef = useRef<Drag<Row> | null>(null);
  const optionsRef = useLatest(options);

  const handlers = useMemo(() => {
    function beginDrag(): void {
      dragRef.current = { rows: optionsRef.current.rows, startedAt: Date.now() };
      setFrozenRows(optionsRef.current.rows);
      playLightHaptic();
    }

    function finishDrag(drop: Drop): void {
      if (dragRef.current === null) return;
      const { rows, startedAt } = dragRef.current;
      const row = rows[drop.from];
      dragRef.current = null;
      setFrozenRows(null);
      if (drop.from !== drop.to) {
        setCellVersions((versions) => incrementVersions(versions, drop));
        optionsRef.current.onDrop(rows, drop);
      } else if (row && Date.now() - startedAt < MAX_TAP_DURATION_MS) {
        optionsRef.current.onTap(row);
      }
    }

    function releaseDrag(drop: Drop): void {
      if (drop.from === drop.to) return finishDrag(drop);
      const releasedDrag = dragRef.current;
      setTimeout(() => {
        if (dragRef.current === releasedDrag) finishDrag(drop);
      }, REORDER_TIMEOUT_MS);
    }

    const onDragStart = (): void => {
      'worklet';
      scheduleOnRN(beginDrag);
    };
    const onDragEnd = (drop: Drop): void => {
      'worklet';
      scheduleOnRN(releaseDrag, drop);
    };
    return { onDragStart, onDragEnd, onReorder: finishDrag };
  }, [optionsRef]);

  return { rows: frozenRows ?? options.rows, cellVersions, handlers };
}
