import { sizes, spacing, typeScale } from '@wayword/tokens';

import type { PlanRowData } from './plan-rows';

export type RowLayout = { index: number; offset: number; length: number };

/** The space between two cards, half of it in each row. */
export const ROW_GAP = spacing.sm + spacing.xxs;
const CARD_PADDING = spacing.sm + spacing.xxs;

/** Rows have fixed heights, so that a list can open at any day without measuring those above. */
export function getRowHeight(kind: PlanRowData['kind'], fontScale: number): number {
  if (kind === 'item') {
    const textHeight = typeScale.subheading.lineHeight + typeScale.caption.lineHeight;
    return (
      Math.ceil(textHeight * Math.max(fontScale, 1)) + 2 * (CARD_PADDING + sizes.border) + ROW_GAP
    );
  }
  const headingHeight =
    Math.ceil(typeScale.caption.lineHeight * fontScale) + spacing.lg + spacing.xs;
  return kind === 'emptyDays' ? Math.max(headingHeight, sizes.touchTarget) : headingHeight;
}

export function layOutRows(rows: readonly PlanRowData[], fontScale: number): RowLayout[] {
  const itemHeight = getRowHeight('item', fontScale);
  let nextOffset = 0;
  return rows.map(({ kind }, index) => {
    const length = kind === 'item' ? itemHeight : getRowHeight(kind, fontScale);
    const layout = { index, offset: nextOffset, length };
    nextOffset += layout.length;
    return layout;
  });
}

export function getTotalLength(layouts: readonly RowLayout[]): number {
  const lastLayout = layouts[layouts.length - 1];
  return lastLayout ? lastLayout.offset + lastLayout.length : 0;
}
