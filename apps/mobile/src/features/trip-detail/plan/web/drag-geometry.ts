import { getTotalLength, type RowLayout } from '../row-layout';

/** The share of the list's height, at each end, in which the pointer scrolls it. */
const AUTOSCROLL_THRESHOLD = 0.15;
/** In pixels per millisecond. */
const MAX_AUTOSCROLL_SPEED = 1;

/** `distance` is how far the pointer has moved over the list's content, scrolling included. */
export type DragGesture = { from: number; distance: number };
export type Drag = { from: number; to: number; translation: number; rowLength: number };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The dragged row takes the index of the row under its centre, but never the first heading's. */
export function resolveDrag(
  layouts: readonly RowLayout[],
  { from, distance }: DragGesture,
): Drag | null {
  const layout = layouts[from];
  if (!layout) return null;
  const startCenter = layout.offset + layout.length / 2;
  const center = clampValue(startCenter + distance, 0, getTotalLength(layouts));
  const index = layouts.findIndex(({ offset, length }) => center <= offset + length);
  const translation = center - startCenter;
  return { from, to: Math.max(index, 1), translation, rowLength: layout.length };
}

/** How far the row at `index` moves to make room for the dragged row. */
export function getRowShift(index: number, { from, to, rowLength }: Drag): number {
  if (from < index && index <= to) return -rowLength;
  if (to <= index && index < from) return rowLength;
  return 0;
}

/** In pixels per millisecond, negative upwards. The list scrolls only in the drag's direction. */
export function getAutoscrollVelocity(
  { top, bottom }: { top: number; bottom: number },
  startY: number,
  pointerY: number,
): number {
  const zoneHeight = (bottom - top) * AUTOSCROLL_THRESHOLD;
  const edgeDistance = pointerY < startY ? pointerY - top : bottom - pointerY;
  const speed = MAX_AUTOSCROLL_SPEED * clampValue(1 - edgeDistance / zoneHeight, 0, 1);
  return pointerY < startY ? -speed : speed;
}
