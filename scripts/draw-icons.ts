import { fileURLToPath } from 'node:url';

import { lightColors as colors } from '@wayword/tokens';
import { drawCircle, drawPath, drawRect, repeatShape } from '@wayword/tokens/scenes/shapes';
import sharp from 'sharp';

const appDirectory = new URL('../apps/mobile/', import.meta.url);

/** Draws a perforated stamp, centred on the origin, with a route shaped like a "w". */
function drawStamp(): string {
  const perforations = repeatShape(8, (index) => {
    const offset = index * 96 - 336;
    return [-336, 336]
      .map((edge) => drawCircle(offset, edge, 27, 'black') + drawCircle(edge, offset, 27, 'black'))
      .join('');
  });
  const stripe = repeatShape(5, (index) =>
    drawPath(
      `M${index * 102 - 208} 196h58l-42 50h-58z`,
      index % 2 ? colors.action : colors.airmail,
    ),
  );
  return `
    <mask id="perforations">${drawRect(-336, -336, 672, 672, 'white')}${perforations}</mask>
    <g mask="url(#perforations)">${drawRect(-336, -336, 672, 672, colors.page)}</g>
    <path d="M-190-104L-108 100L-14-72L80 100L140-50" fill="none" stroke="${colors.textStrong}"
      stroke-width="76" stroke-linecap="round" stroke-linejoin="round"/>
    ${drawCircle(186, -168, 56, colors.airmail)}${stripe}`;
}

type IconSpec = {
  path: string;
  size: number;
  stampScale: number;
  /** Corner radius of the blue background on a 1024 px canvas; omitted for no background. */
  backgroundRadius?: number;
};

const icons: IconSpec[] = [
  { path: 'assets/icon.png', size: 1024, stampScale: 1, backgroundRadius: 0 },
  { path: 'assets/adaptive-icon.png', size: 1024, stampScale: 0.66 },
  { path: 'assets/splash-icon.png', size: 512, stampScale: 1 },
  { path: 'assets/favicon.png', size: 48, stampScale: 1.2, backgroundRadius: 200 },
  { path: 'public/icon-192.png', size: 192, stampScale: 0.86, backgroundRadius: 0 },
  { path: 'public/icon-512.png', size: 512, stampScale: 0.86, backgroundRadius: 0 },
];

for (const { path, size, stampScale, backgroundRadius } of icons) {
  const background =
    backgroundRadius === undefined
      ? ''
      : drawRect(0, 0, 1024, 1024, colors.action, backgroundRadius);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${background}
    <g transform="translate(512 512) rotate(-6) scale(${stampScale})">${drawStamp()}</g></svg>`;
  await sharp(Buffer.from(svg))
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(path, appDirectory)));
}
