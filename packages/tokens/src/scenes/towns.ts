import type { Random } from '../random';
import { drawSailboat, drawSky, drawWater } from './motifs';
import { inks, type Palette } from './palettes';
import {
  applyOpacity,
  CANVAS_SIZE,
  drawBand,
  drawCircle,
  drawGroup,
  drawHills,
  drawPath,
  drawRect,
  drawStroke,
  repeatShape,
} from './shapes';

/** Tiles the canvas from left to right with buildings of random width. */
function drawRow(
  random: Random,
  [minWidth, maxWidth]: [number, number],
  drawBuilding: (x: number, width: number) => string,
): string {
  let row = '';
  let x = -random.nextInteger(4, 30);
  while (x < CANVAS_SIZE) {
    const width = random.nextInteger(minWidth, maxWidth);
    row += drawBuilding(x, width);
    x += width;
  }
  return row;
}

/** Returns path commands for a grid of vertical window strokes, centred on `centerX`. */
function buildWindowGrid(
  centerX: number,
  y: number,
  columnCount: number,
  rowCount: number,
): string {
  const left = centerX - (columnCount - 1) * 6.5;
  return repeatShape(rowCount, (row) =>
    repeatShape(columnCount, (column) => `M${left + column * 13} ${y + row * 22}v6`),
  );
}

/** Draws terraces of houses under a tower. A positive `slope` descends to the right. */
function drawHillside(random: Random, slope: number, walls: [string, ...string[]]): string {
  const drawHouseRow = (rowY: number): string =>
    drawRow(random, [40, 60], (x, width) => {
      const y = Math.round(rowY + (x - 180) * slope) + random.nextInteger(-6, 6);
      return (
        drawRect(x, y, width, 80, random.pick(walls)) +
        drawPath(`M${x - 3} ${y + 1}l9-13h${width - 12}l9 13z`, inks.terracotta) +
        drawStroke(buildWindowGrid(x + width / 2, y + 13, width > 50 ? 3 : 2, 1), inks.navy, 6)
      );
    });
  const tower = drawGroup(slope > 0 ? 96 : 304, 156, 1, [
    drawRect(-14, 0, 28, 70, inks.cream),
    drawPath('M-17 1L0-28L17 1z', inks.terracotta),
    drawStroke('M0 13v8', inks.navy, 9),
  ]);
  return tower + repeatShape(6, (row) => drawHouseRow(216 + row * 41));
}

export function drawHillTown(random: Random, palette: Palette): string {
  const slope = random.pick([-0.11, 0.11]);
  return [
    drawSky(random, palette, random.pick([112, 156])),
    drawWater(random, palette, 164),
    drawSailboat(slope > 0 ? 330 : 70, 180, 0.4),
    drawHillside(random, slope, [
      inks.white,
      inks.white,
      inks.cream,
      inks.yellow,
      inks.salmon,
      inks.powder,
    ]),
  ].join('');
}

export function drawPaintedTown(random: Random, palette: Palette): string {
  return [
    drawSky(random, palette, 136),
    drawHills(random, 156, 44, palette.far),
    drawHills(random, 184, 20, palette.middle),
    drawHillside(random, random.pick([-0.05, 0.05]), [
      inks.gold,
      inks.rose,
      inks.turquoise,
      inks.orange,
      inks.cream,
    ]),
  ].join('');
}

export function drawCanal(random: Random, palette: Palette): string {
  const walls = [
    inks.terracotta,
    inks.gold,
    inks.navy,
    inks.ochre,
    inks.wine,
    inks.blue,
    inks.pine,
  ];
  let wallIndex = random.nextInteger(0, walls.length - 1);
  const houses = drawRow(random, [52, 64], (x, width) => {
    wallIndex = (wallIndex + random.nextInteger(1, 2)) % walls.length;
    const wall = walls[wallIndex] ?? inks.terracotta;
    const y = random.nextInteger(158, 186);
    const gable = random.pick([
      `l${width / 2}-34l${width / 2} 34`,
      `h7v-11h8v-11h7v-10h${width - 44}v10h7v11h8v11h7`,
      `q14-2 14-22q${width / 2 - 14}-20 ${width - 28} 0q0 20 14 22`,
    ]);
    return [
      drawPath(`M${x} 276V${y}${gable}V276z`, wall),
      drawCircle(x + width / 2, y - 11, 4, inks.cream),
      drawStroke(buildWindowGrid(x + width / 2, y + 11, 3, y > 168 ? 3 : 4), inks.cream, 7),
      drawRect(x + width / 2 - 6, 257, 12, 22, inks.cream, 5),
      applyOpacity(0.28, drawRect(x, 284, width, 240 - y, wall)),
    ].join('');
  });
  return [
    drawSky(random, palette, 112),
    drawWater(random, palette, 280),
    houses,
    drawRect(0, 274, CANVAS_SIZE, 11, inks.sand),
    drawGroup(random.nextInteger(120, 280), 338, 1, [
      drawRect(-32, -19, 58, 22, inks.cream, 5),
      drawStroke('M-20-9h4M-5-9h4M10-9h4', inks.navy, 7),
      drawPath('M-56 0H58Q52 18 36 18H-46z', inks.terracotta),
    ]),
  ].join('');
}

export function drawSkyline(random: Random, palette: Palette): string {
  return [
    drawSky(random, palette, 132),
    drawRow(random, [26, 42], (x, width) =>
      drawRect(x, random.nextInteger(150, 215), width + 1, 150, palette.far),
    ),
    drawGroup(random.nextInteger(160, 240), 0, 1, [
      drawPath('M-24 290V150h7V124h8V104h6L0 62L3 104h6v20h8v26h7V290z', inks.cream),
      drawStroke('M-10 160V280M0 132V280M10 160V280', inks.ochre, 3),
    ]),
    drawRow(random, [38, 56], (x, width) => {
      const floorCount = random.nextInteger(2, 5);
      const y = 284 - floorCount * 22;
      const windows = buildWindowGrid(x + width / 2 - 1, y + 13, width > 46 ? 3 : 2, floorCount);
      const wall = random.pick([inks.navy, inks.navy, inks.blue, inks.terracotta, inks.wine]);
      return drawRect(x, y, width - 2, 130, wall) + drawStroke(windows, inks.yellow, 5);
    }),
    drawWater(random, palette, 298),
    drawRect(0, 292, CANVAS_SIZE, 8, inks.sand),
    drawSailboat(random.nextInteger(90, 310), 360, 0.75),
  ].join('');
}

export function drawCafe(random: Random, palette: Palette): string {
  const accent = random.pick([inks.terracotta, inks.blue, inks.pine, inks.wine]);
  const upperWindow = [
    drawRect(-34, 0, 68, 66, accent, 3),
    drawRect(-19, 0, 38, 66, palette.sky),
    drawStroke('M0 1V64M-18 26h36', inks.white, 3),
    repeatShape(5, (index) =>
      drawCircle(index * 12 - 24, 62, 8, index % 2 ? inks.gold : inks.leaf),
    ),
    drawRect(-34, 64, 68, 10, inks.brown, 2),
  ];
  const table = [
    drawStroke('M0 0V48M-14 50h28M-52-12V50M-52 20h22V50M52-12V50M52 20H30V50', inks.brown, 4),
    drawRect(-30, -4, 60, 8, inks.white, 4),
    drawPath('M-17-15h13v6q0 5-6 5t-7-5zM5-15h13v6q0 5-6 5t-7-5z', inks.cream),
  ];
  return [
    drawBand(0, random.pick([inks.salmon, inks.yellow, inks.powder, inks.orange])),
    repeatShape(3, (index) => drawGroup(90 + index * 110, 30, 1, upperWindow)),
    drawRect(48, 160, 304, 180, inks.navy),
    drawRect(62, 176, 186, 104, inks.sand, 4),
    drawRect(266, 176, 72, 160, accent, 4),
    drawRect(277, 188, 50, 80, inks.sand, 3),
    repeatShape(8, (index) =>
      drawPath(
        `M${76 + index * 21} 256v-22l4-6v-10h4v10l4 6v22z`,
        random.pick([inks.wine, inks.pine, inks.ochre, inks.terracotta]),
      ),
    ),
    drawRect(62, 256, 186, 5, inks.brown),
    repeatShape(11, (index) =>
      drawPath(
        `M${46 + index * 28} 132h28L${56 + index * 32} 180a16 16 0 0 1-32 0z`,
        index % 2 ? inks.white : accent,
      ),
    ),
    drawBand(336, inks.sand),
    drawGroup(random.nextInteger(130, 170), 318, 1, table),
    drawStroke('M362 330V280', inks.brown, 4),
    drawCircle(362, 268, 28, inks.leaf),
    drawPath('M344 322h36l-6 34h-24z', inks.terracotta),
  ].join('');
}
