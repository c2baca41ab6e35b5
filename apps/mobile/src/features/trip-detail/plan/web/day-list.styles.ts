import { durations, spacing } from '@wayword/tokens';
import type { CSSProperties } from 'react';

import type { RowLayout } from '../row-layout';
import { getRowShift, type Drag } from './drag-geometry';

const DRAGGED_ROW_SCALE = 1.025;

export const scrollerStyle: CSSProperties = {
  position: 'relative',
  flex: 1,
  contain: 'strict',
  overflowX: 'hidden',
  overflowY: 'auto',
  // Scroll anchoring would follow a row that has been moved.
  overflowAnchor: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

export function getCellStyle(
  { index, offset, length }: RowLayout,
  drag: Drag | null,
  isMotionReduced: boolean,
): CSSProperties {
  const style: CSSProperties = {
    position: 'absolute',
    top: 0,
    left: spacing.gutter,
    right: spacing.gutter,
    height: length,
    contain: 'size layout',
    display: 'flex',
    flexDirection: 'column',
  };
  // A row whose transform changes is not laid out and painted again.
  if (!drag) return { ...style, transform: `translateY(${offset}px)` };
  if (index === drag.from) {
    const transform = `translateY(${offset + drag.translation}px) scale(${DRAGGED_ROW_SCALE})`;
    return { ...style, transform, zIndex: 1 };
  }
  return {
    ...style,
    transform: `translateY(${offset + getRowShift(index, drag)}px)`,
    transition: isMotionReduced ? undefined : `transform ${durations.fast}ms`,
  };
}
