import type { Random } from '../random';
import { drawSky, drawWater } from './motifs';
import { inks, type Palette } from './palettes';
import {
  applyOpacity,
  drawBand,
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawStroke,
  repeatShape,
} from './shapes';

function drawCitrusSlice(x: number, y: number): string {
  return drawGroup(x, y, 1, [
    drawCircle(0, 0, 17, inks.gold),
    drawCircle(0, 0, 13, inks.yellow),
    drawStroke('M-11 0h22M-6-10L6 10M6-10L-6 10', inks.cream, 2),
  ]);
}

function drawFishDish(): string {
  const fish = [
    drawPath('M-70 0Q-20-30 46-4L68-16L62 0L68 16L46 4Q-20 30-70 0z', inks.navy),
    drawPath('M-70 0H46V4Q-20 30-70 0z', inks.powder),
    drawCircle(-50, -3, 3, inks.white),
  ];
  return (
    repeatShape(3, (index) => drawGroup(200, 158 + index * 35, 1, fish)) +
    drawCitrusSlice(186, 264) +
    drawCitrusSlice(214, 262)
  );
}

function drawNoodleDish(): string {
  return [
    drawCircle(200, 200, 88, inks.ochre),
    drawStroke(
      repeatShape(6, (index) => `M${140 + index * 4} ${190 + index * 12}q14-16 28 0t28 0t28 0`),
      inks.sand,
      5,
    ),
    drawRect(226, 156, 40, 56, inks.pine, 4),
    repeatShape(
      2,
      (index) =>
        drawCircle(168 + index * 38, 158 - index * 12, 20, inks.white) +
        drawCircle(168 + index * 38, 158 - index * 12, 10, inks.gold),
    ),
    drawStroke('M246 230h4M256 222h3M244 246h4M258 238h3', inks.leaf, 7),
  ].join('');
}

function drawPastryDish(): string {
  const tart = [
    drawCircle(0, 0, 36, inks.ochre),
    drawCircle(0, 0, 28, inks.gold),
    drawStroke('M-12-8h6M8 2h5M-6 13h2', inks.brown, 8),
  ];
  return drawGroup(200, 154, 1, tart) + drawGroup(160, 224, 1, tart) + drawGroup(240, 224, 1, tart);
}

export function drawTable(random: Random, palette: Palette): string {
  const drawDish = random.pick([drawFishDish, drawNoodleDish, drawPastryDish]);
  const cloth = random.pick([inks.terracotta, inks.blue, inks.gold, palette.middle]);
  return [
    drawBand(0, inks.cream),
    applyOpacity(
      0.4,
      drawStroke(
        repeatShape(7, (index) => `M${20 + index * 60} 0V400`),
        cloth,
        30,
      ),
    ),
    applyOpacity(
      0.4,
      drawStroke(
        repeatShape(7, (index) => `M0 ${20 + index * 60}H400`),
        cloth,
        30,
      ),
    ),
    applyOpacity(0.18, drawCircle(205, 207, 114, inks.navy)),
    drawCircle(200, 200, 114, inks.white),
    drawCircle(200, 200, 104, inks.blue),
    drawCircle(200, 200, 100, inks.white),
    drawDish(),
    drawStroke('M62 150V280M52 150v26q10 16 20 0v-26M338 280V150q14 26 2 62', inks.navy, 5),
    drawCircle(310, 62, 34, inks.white),
    drawCircle(310, 62, 25, random.pick([inks.wine, inks.brown])),
    drawCircle(104, 348, 36, inks.terracotta),
    drawStroke('M90 338l5-3M112 336l5 3M94 358l4 4M114 358l4-4', inks.leaf, 13),
  ].join('');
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
