import type { Random } from '../random';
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

/** Draws the sky, with the sun at `sunY` on one side and clouds and birds on the other. */
export function drawSky(random: Random, palette: Palette, sunY: number): string {
  const side = random.pick([-1, 1]);
  const cloud = [
    drawRect(-42, 0, 84, 16, palette.cloud, 8),
    drawRect(-22, -12, 44, 24, palette.cloud, 12),
  ];
  return [
    drawBand(0, palette.sky),
    drawCircle(
      200 + side * random.nextInteger(60, 105),
      sunY,
      random.nextInteger(32, 42),
      palette.sun,
    ),
    drawGroup(200 - side * random.nextInteger(80, 130), sunY - random.nextInteger(5, 30), 1, cloud),
    drawGroup(200 + side * random.nextInteger(120, 170), random.nextInteger(36, 56), 0.7, cloud),
    drawGroup(random.nextInteger(160, 220), random.nextInteger(56, 84), 1, [
      drawStroke('M0 0q5-5 9 1q4-6 9-1M24 12q4-4 7 1q3-5 7-1', inks.navy, 1.6),
    ]),
  ].join('');
}

export function drawWater(random: Random, palette: Palette, y: number): string {
  const ripples = repeatShape(
    9,
    (index) =>
      `M${random.nextInteger(0, 370)} ${y + 12 + index * 14}h${random.nextInteger(14, 40)}`,
  );
  return drawBand(y, palette.water) + applyOpacity(0.35, drawStroke(ripples, inks.white, 2.5));
}

export function drawSailboat(x: number, y: number, scale: number): string {
  return drawGroup(x, y, scale, [
    drawPath('M0-4V-58L30-4z', inks.white),
    drawPath('M-4-4V-44L-22-4z', inks.cream),
    drawPath('M-27 0H33L23 12H-18z', inks.terracotta),
  ]);
}

export function drawPine(x: number, y: number, scale: number, fill: string): string {
  return drawGroup(x, y, scale, [
    drawPath('M0-70L14-44H8L21-22H13L27 0H3V10H-3V0H-27L-13-22H-21L-8-44H-14z', fill),
  ]);
}

export function drawPalm(x: number, y: number, scale: number): string {
  return drawGroup(x, y, scale, [
    drawPath('M-5 0Q-4-56 13-100L18-98Q5-54 6 0z', inks.brown),
    drawPath(
      'M15-100Q-20-112-38-80Q-12-96 15-100Q-4-134-30-122Q-4-116 15-100Q20-138 46-136Q28-122 15-100Q52-120 70-92Q44-102 15-100Q46-92 48-62Q34-86 15-100Q-12-88-12-62Q0-84 15-100z',
      inks.pine,
    ),
  ]);
}

export function drawCottage(x: number, y: number, wall: string, roof: string): string {
  return drawGroup(x, y, 1, [
    drawRect(-22, -24, 44, 30, wall),
    drawPath('M-27-23L-17-38H17L27-23z', roof),
    drawStroke('M-12-14v5M0-14v5M12-14v5', inks.navy, 5),
  ]);
}
