import { sizes, spacing } from '@wayword/tokens';

const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

/** Two columns on a phone, more on a wide window, and one when the text is very large. */
export function getWallColumnCount(windowWidth: number, fontScale: number): number {
  const wallWidth = Math.min(windowWidth, sizes.wideColumn) - 2 * spacing.gutter + spacing.wallGap;
  const fittingCount = Math.floor(wallWidth / (sizes.wallColumn * fontScale + spacing.wallGap));
  return Math.max(fittingCount, fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2);
}
