import type { Random } from '../random';
import { drawSky, drawWater } from './motifs';
import { inks, type Palette } from './palettes';
import {
  applyOpacity,
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawStroke,
  repeatShape,
} from './shapes';

export function drawCitrusSlice(x: number, y: number): string {
  return drawGroup(x, y, 1, [
    drawCircle(0, 0, 17, inks.gold),
    drawCircle(0, 0, 13, inks.yellow),
    drawStroke('M-11 0h22M-6-10L6 10M6-10L-6 10', inks.cream, 2),
  ]);
}

export function drawTerrace(random: Random, palette: Palette): string {
  const glass = [
    applyOpacity(0.75, drawPath('M-26-112H26Q40-52 0-48Q-40-52-26-112z', inks.white)),
    drawPath(
      'M-25-90H25Q28-55 0-53Q-28-55-25-90z',
      random.pick([inks.wine, inks.terracotta, inks.gold]),
    ),
    drawStroke('M0-48V0M-18 1h36', inks.white, 5),
  ];
  const x = random.nextInteger(120, 150);
  return [
    drawSky(random, palette, 176),
    drawWater(random, palette, 196),
    drawStroke('M0 20Q200 100 400 20', inks.navy, 2),
    repeatShape(7, (index) =>
      drawCircle(50 + index * 50, 67 - 2.5 * (index - 3) ** 2, 7, inks.gold),
    ),
    drawStroke(`M0 262H400${repeatShape(11, (index) => `M${index * 40} 262V400`)}`, inks.navy, 5),
    drawRect(20, 306, 360, 130, inks.ochre, 40),
    drawCitrusSlice(x - 26, 216),
    drawGroup(x, 328, 1, glass),
    drawGroup(x + 74, 342, 1, glass),
    drawGroup(x + 156, 336, 1, [
      drawPath('M-24 0V-96Q-24-112-8-122V-164H8V-122Q24-112 24-96V0z', inks.pine),
      drawRect(-24, -78, 48, 46, inks.cream),
      drawCircle(0, -55, 11, inks.terracotta),
      drawRect(-9, -168, 18, 20, inks.terracotta, 2),
    ]),
  ].join('');
}
