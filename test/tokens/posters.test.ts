import { drawPoster, type PosterScene } from '@wayword/tokens/posters';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const scenes: PosterScene[] = [
  'hillTown',
  'paintedTown',
  'canal',
  'skyline',
  'cafe',
  'mountain',
  'coast',
  'lake',
  'desert',
  'fields',
  'island',
  'terrace',
];

test.each(scenes)('the %s scene covers the whole requested size', async (scene) => {
  const image = sharp(Buffer.from(drawPoster({ seed: 'Lisbon', scene, width: 60, height: 40 })));

  expect(await image.metadata()).toMatchObject({ width: 60, height: 40 });
  expect((await image.stats()).isOpaque).toBe(true);
});

test('letter case and outer spaces do not change the poster', () => {
  expect(drawPoster({ seed: ' LISBON ' })).toBe(drawPoster({ seed: 'Lisbon' }));
});

test('cities of one country get different posters', () => {
  expect(drawPoster({ seed: 'Porto', country: 'PT' })).not.toBe(
    drawPoster({ seed: 'Lisbon', country: 'PT' }),
  );
});

test('the country selects the scene', () => {
  expect(drawPoster({ seed: 'Fes', country: 'MA' })).toBe(
    drawPoster({ seed: 'Fes', scene: 'desert' }),
  );
});

test('the seed never appears in the document', () => {
  expect(drawPoster({ seed: '<script>' })).not.toContain('script');
});
