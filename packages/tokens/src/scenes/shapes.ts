import type { Random } from '../random';

/** Scenes fill a square of this side. Wide covers show only about y = 115 to 285. */
export const CANVAS_SIZE = 400;

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  cornerRadius = 0,
): string {
  const corner = cornerRadius ? ` rx="${cornerRadius}"` : '';
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}"${corner} fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawPath(commands: string, fill: string): string {
  return `<path d="${commands}" fill="${fill}"/>`;
}

export function drawStroke(commands: string, color: string, width: number): string {
  return `<path d="${commands}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

/** Draws `shapes`, whose coordinates are relative to the origin, at (`x`, `y`). */
export function drawGroup(x: number, y: number, scale: number, shapes: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;
}

export function applyOpacity(opacity: number, shape: string): string {
  return `<g opacity="${opacity}">${shape}</g>`;
}

export function repeatShape(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** Fills the canvas from `y` down. */
export function drawBand(y: number, fill: string): string {
  return drawRect(0, y, CANVAS_SIZE, CANVAS_SIZE - y, fill);
}

/** Fills the canvas below a smooth curve that stays within `amplitude` of `y`. */
export function drawHills(random: Random, y: number, amplitude: number, fill: string): string {
  const offset = random.pick([-1, 1]) * amplitude;
  const middleX = random.nextInteger(160, 240);
  const endY = y + random.nextInteger(-amplitude, amplitude) / 2;
  return drawPath(`M0 ${y}Q${middleX / 2} ${y + offset} ${middleX} ${y}T400 ${endY}V400H0z`, fill);
}

export type ImageSize = { width: number; height: number };

/** Crops the square canvas so that it covers `width` by `height`. */
export function buildSvgDocument(shapes: string, { width, height }: ImageSize): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" preserveAspectRatio="xMidYMid slice">${shapes}</svg>`;
}
