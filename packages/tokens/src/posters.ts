import { createRandom } from './random';
import {
  drawCoast,
  drawDesert,
  drawFields,
  drawIsland,
  drawLake,
  drawMountain,
} from './scenes/landscapes';
import { palettes } from './scenes/palettes';
import { buildSvgDocument, CANVAS_SIZE } from './scenes/shapes';
import { drawTerrace } from './scenes/terrace';
import { drawCafe, drawCanal, drawHillTown, drawPaintedTown, drawSkyline } from './scenes/towns';

const sceneRenderers = {
  hillTown: drawHillTown,
  paintedTown: drawPaintedTown,
  canal: drawCanal,
  skyline: drawSkyline,
  cafe: drawCafe,
  mountain: drawMountain,
  coast: drawCoast,
  lake: drawLake,
  desert: drawDesert,
  fields: drawFields,
  island: drawIsland,
  terrace: drawTerrace,
};

export type PosterScene = keyof typeof sceneRenderers;
export type PosterPalette = keyof typeof palettes;

export type PosterOptions = {
  /** Selects the scene, palette and details. Letter case and outer spaces are ignored. */
  seed: string;
  /** ISO 3166-1 alpha-2 code; selects a scene that suits the country, where one is listed. */
  country?: string | null;
  scene?: PosterScene;
  palette?: PosterPalette;
  /** The square drawing is cropped to cover `width` by `height`. */
  width?: number;
  height?: number;
};

const countryScenes: { scene: PosterScene; countries: string }[] = [
  { scene: 'hillTown', countries: 'PT IT HR ME MT TR AL' },
  { scene: 'paintedTown', countries: 'MX CO GT NI IN' },
  { scene: 'canal', countries: 'NL BE DK DE PL CZ EE LV LT' },
  { scene: 'skyline', countries: 'US GB SG HK KR CN TW' },
  { scene: 'cafe', countries: 'FR AR HU' },
  { scene: 'mountain', countries: 'JP CL PE EC BO NP TZ GE AM' },
  { scene: 'coast', countries: 'ES GR CY IE AU ZA BR UY' },
  { scene: 'lake', countries: 'NO SE FI IS CH AT SI CA NZ' },
  { scene: 'desert', countries: 'MA DZ TN EG JO SA AE OM QA UZ' },
  { scene: 'island', countries: 'TH ID PH VN MY LK MV FJ MU SC CU JM DO BS CR' },
];

/** Returns an SVG document. Equal options give an equal drawing, and `seed` never appears in it. */
export function drawPoster(options: PosterOptions): string {
  const { country, width = CANVAS_SIZE, height = CANVAS_SIZE } = options;
  const random = createRandom(options.seed.trim().toLowerCase());
  const seededScene = random.pick<PosterScene>([
    'hillTown',
    'mountain',
    'coast',
    'lake',
    'fields',
    'cafe',
    'terrace',
  ]);
  const seededPalette = random.pick<PosterPalette>(['noon', 'sunset', 'dawn', 'morning', 'golden']);
  const countryScene = countryScenes.find(
    ({ countries }) => country && countries.includes(country),
  );
  const drawScene = sceneRenderers[options.scene ?? countryScene?.scene ?? seededScene];
  const shapes = drawScene(random, palettes[options.palette ?? seededPalette]);
  return buildSvgDocument(shapes, { width, height });
}
