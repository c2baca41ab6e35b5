import type { Random } from '../random';
import { drawCottage, drawPalm, drawPine, drawSailboat, drawSky, drawWater } from './motifs';
import { inks, type Palette } from './palettes';
import {
  applyOpacity,
  drawGroup,
  drawHills,
  drawPath,
  drawRect,
  drawStroke,
  repeatShape,
} from './shapes';

export function drawMountain(random: Random, palette: Palette): string {
  const groveX = random.pick([44, 272]);
  return [
    drawSky(random, palette, 124),
    drawGroup(random.nextInteger(180, 220), 126, 1, [
      drawPath('M-220 200Q-90 110-22 0H22Q90 110 220 200z', palette.far),
      drawPath(
        'M-22 0H22Q38 26 57 49L32 39L18 58L0 38L-19 57L-32 39L-57 49Q-38 26-22 0z',
        inks.white,
      ),
      applyOpacity(0.14, drawPath('M8 0H22Q90 110 220 200H70Q26 100 8 0z', inks.navy)),
    ]),
    drawHills(random, 276, 36, palette.middle),
    drawHills(random, 338, 22, palette.near),
    repeatShape(3, (index) =>
      drawPine(groveX + index * 42, 354, random.nextInteger(8, 13) / 10, palette.near),
    ),
  ].join('');
}

export function drawCoast(random: Random, palette: Palette): string {
  return [
    drawSky(random, palette, 128),
    drawWater(random, palette, 190),
    drawPath('M400 168H322Q284 172 270 226T196 340H400z', inks.ochre),
    applyOpacity(0.2, drawPath('M400 200Q340 206 326 262T270 340H400z', inks.brown)),
    drawPath('M400 160H330Q300 162 288 186Q340 174 400 184z', palette.middle),
    drawGroup(332, 166, 1, [
      drawPath('M-11 0L-7-46H7L11 0z', inks.white),
      drawPath('M-10-12L-9-24H9L10-12zM-10-54L0-65L10-54z', inks.terracotta),
      drawRect(-6, -54, 12, 9, inks.gold),
    ]),
    drawSailboat(random.nextInteger(90, 170), random.nextInteger(232, 256), 1),
    drawPath('M0 322Q170 282 400 316V400H0z', inks.white),
    drawPath('M0 332Q190 286 400 320V400H0z', inks.sand),
    drawGroup(random.nextInteger(110, 280), 372, 1, [
      drawStroke('M0 0L-6-44', inks.brown, 3),
      drawPath('M-42-36Q-14-82 30-46z', random.pick([inks.terracotta, inks.blue])),
      drawPath('M-19-39Q-18-56-9-62Q3-57 7-43z', inks.white),
      drawPath('M12-6H52L62 4H20z', inks.gold),
    ]),
  ].join('');
}

export function drawLake(random: Random, palette: Palette): string {
  const peak = [
    drawPath('M-120 0L0-130L120 0z', palette.far),
    drawPath('M0-130L37-90L17-96L4-80L-12-97L-37-90z', inks.white),
    applyOpacity(0.18, drawPath('M0-130L120 0H26z', inks.navy)),
  ];
  return [
    drawSky(random, palette, 112),
    [60, 340, 200]
      .map((x) =>
        drawGroup(x + random.nextInteger(-24, 24), 246, random.nextInteger(8, 11) / 10, peak),
      )
      .join(''),
    drawWater(random, palette, 244),
    drawPath('M400 262Q290 256 214 290Q300 308 400 304z', palette.middle),
    drawPine(352, 274, 0.9, palette.near),
    drawCottage(296, 276, random.pick([inks.terracotta, inks.gold]), inks.cream),
    drawPath('M0 322Q140 330 250 400H0z', palette.near),
    repeatShape(3, (index) =>
      drawPine(30 + index * 44, 332 + index * 10, (15 - index * 3) / 10, palette.near),
    ),
  ].join('');
}

export function drawDesert(random: Random, palette: Palette): string {
  const palmX = random.pick([64, 300]);
  return [
    drawSky(random, palette, 140),
    drawHills(random, 226, 34, inks.yellow),
    drawGroup(random.nextInteger(180, 220), 250, 1, [
      drawPath('M-40-40Q-46-72-14-86Q18-72 12-40z', inks.cream),
      drawPath(
        'M-76 50V-48h10v7h10v-7h10v7H28V-104h7v-7h6v-13h8v13h6v7h7V-30H80V50z',
        inks.terracotta,
      ),
      drawStroke('M45-90v9M45-62v9M-58-22v8M-40-22v8M12-22v8', inks.wine, 7),
      drawStroke('M-14-12V40', inks.wine, 22),
    ]),
    drawHills(random, 278, 30, inks.orange),
    drawPalm(palmX, 340, 1.1),
    drawPalm(palmX + 34, 344, 0.7),
    drawHills(random, 326, 24, inks.ochre),
  ].join('');
}

export function drawFields(random: Random, palette: Palette): string {
  const houseX = random.nextInteger(130, 210);
  const crop = random.pick([palette.middle, inks.ochre, inks.leaf]);
  return [
    drawSky(random, palette, 140),
    drawHills(random, 190, 40, palette.far),
    drawHills(random, 222, 24, inks.leaf),
    drawCottage(houseX, 238, inks.cream, inks.terracotta),
    repeatShape(4, (index) =>
      drawPath(
        `M${houseX + 42 + index * 26} 250q-16-26 0-${random.nextInteger(66, 88)}q16 50 4 88z`,
        inks.pine,
      ),
    ),
    drawPath('M0 256Q200 228 400 256V400H0z', inks.yellow),
    repeatShape(9, (index) => {
      const offset = index - 4;
      return drawPath(
        `M${196 + offset * 42} ${252 + offset * offset * 0.5}h8L${226 + offset * 112} 400h-52z`,
        crop,
      );
    }),
  ].join('');
}

export function drawIsland(random: Random, palette: Palette): string {
  const x = random.nextInteger(170, 230);
  return [
    drawSky(random, palette, 158),
    drawPath('M-10 206Q30 140 70 186Q96 170 130 206zM290 206Q350 150 410 206z', palette.far),
    drawWater(random, palette, 204),
    applyOpacity(0.3, drawRect(x - 140, 268, 280, 34, inks.white, 17)),
    drawPalm(x - 26, 268, 1.05),
    drawPalm(x + 36, 270, 0.7),
    drawPath(`M${x - 118} 286q118-62 236 0q-118 14-236 0z`, inks.sand),
    drawSailboat(random.pick([90, 310]), 350, 0.8),
  ].join('');
}
