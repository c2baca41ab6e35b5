import { createRandom } from '@wayword/tokens/random';
import { inks } from '@wayword/tokens/scenes/palettes';
import {
  applyOpacity,
  buildSvgDocument,
  drawBand,
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawStroke,
  repeatShape,
  type ImageSize,
} from '@wayword/tokens/scenes/shapes';
import { drawCitrusSlice } from '@wayword/tokens/scenes/terrace';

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

function drawPizzaDish(): string {
  return [
    drawCircle(200, 200, 94, inks.orange),
    drawCircle(200, 200, 80, inks.terracotta),
    drawStroke(
      'M170 160h6M228 158l4 4M250 210v4M212 250h-6M156 224l-2-6M198 202h4',
      inks.cream,
      26,
    ),
    drawStroke('M196 146l6 12M222 216l10 10M160 192l14-2M178 240l6-10M238 186l12-4', inks.leaf, 10),
  ].join('');
}

function drawTortillaDish(): string {
  const tortilla = [
    drawCircle(0, 0, 44, inks.yellow),
    drawCircle(0, 0, 34, inks.brown),
    drawStroke('M-20-8l10-8M2-22l12 6M-16 14l12 6M10 12l12-8M-6 0l10-2', inks.white, 5),
    drawStroke('M-22 4h1M16-6h1M4 23h1', inks.leaf, 9),
  ];
  return (
    drawGroup(168, 168, 1, tortilla) + drawGroup(232, 232, 1, tortilla) + drawCitrusSlice(246, 156)
  );
}

const dishRenderers = {
  fish: drawFishDish,
  noodles: drawNoodleDish,
  pastries: drawPastryDish,
  pizza: drawPizzaDish,
  tortillas: drawTortillaDish,
};

export type Dish = keyof typeof dishRenderers;

export function isDish(subject: string): subject is Dish {
  return subject in dishRenderers;
}

/** Returns an SVG document of `dish` on a laid table, varied by `seed`. */
export function drawMeal(dish: Dish, seed: string, size: ImageSize): string {
  const random = createRandom(seed);
  const cloth = random.pick([inks.terracotta, inks.blue, inks.gold, inks.leaf]);
  const shapes = [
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
    dishRenderers[dish](),
    drawStroke('M62 150V280M52 150v26q10 16 20 0v-26M338 280V150q14 26 2 62', inks.navy, 5),
    drawCircle(310, 62, 34, inks.white),
    drawCircle(310, 62, 25, random.pick([inks.wine, inks.brown])),
    drawCircle(104, 348, 36, inks.terracotta),
    drawStroke('M90 338l5-3M112 336l5 3M94 358l4 4M114 358l4-4', inks.leaf, 13),
  ];
  return buildSvgDocument(shapes.join(''), size);
}
