import { useCallback, useEffect, useState, type RefObject } from 'react';

import { playLightHaptic } from '@/ui/haptics';

import { findRowIndex, type PlanRowData } from '../plan-rows';
import { useLatest } from '../use-latest';
import type { DragGesture } from './drag-geometry';
import { trackPointer, type PointerStart } from './track-pointer';

export type StartDrag = (itemId: string, pointer: PointerStart) => void;

type DragStart = { rows: PlanRowData[]; from: number; pointer: PointerStart };

type PointerDragOptions = {
  scrollerRef: RefObject<HTMLElement | null>;
  rows: PlanRowData[];
  /** Receives the rows that `gesture.from` refers to. */
  onDrop: (rows: PlanRowData[], gesture: DragGesture) => void;
};

type PointerDrag = {
  /** Frozen during a drag, so that another member's edit cannot change what an index means. */
  rows: PlanRowData[];
  gesture: DragGesture | null;
  /** Stable, so that it does not render the handles again. */
  startDrag: StartDrag;
};

export function usePointerDrag(options: PointerDragOptions): PointerDrag {
  const { scrollerRef } = options;
  const optionsRef = useLatest(options);
  const [dragStart, setDragStart] = useState<DragStart | null>(null);
  const [distance, setDistance] = useState(0);

  const startDrag = useCallback<StartDrag>(
    (itemId, pointer) => {
      const { rows } = optionsRef.current;
      const from = findRowIndex(rows, { itemId });
      if (from === null) return;
      setDragStart({ rows, from, pointer });
      setDistance(0);
      playLightHaptic();
    },
    [optionsRef],
  );

  useEffect(() => {
    if (!dragStart || !scrollerRef.current) return;
    const { rows, from, pointer } = dragStart;
    return trackPointer(scrollerRef.current, pointer, {
      onMove: setDistance,
      onEnd(finalDistance) {
        setDragStart(null);
        if (finalDistance === null) return;
        optionsRef.current.onDrop(rows, { from, distance: finalDistance });
      },
    });
  }, [dragStart, optionsRef, scrollerRef]);

  return {
    rows: dragStart?.rows ?? options.rows,
    gesture: dragStart && { from: dragStart.from, distance },
    startDrag,
  };
}
