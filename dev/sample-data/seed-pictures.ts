import { drawPoster } from '@wayword/tokens/posters';
import { createRandom } from '@wayword/tokens/random';
import sharp from 'sharp';

import type { Context } from '../../services/api/src/domain/context';
import { storePhoto } from '../../services/api/src/domain/photo/store-photo';
import { drawMeal, isDish } from './draw-meal';
import type { SamplePicture } from './sample-types';
import { deriveSampleId } from './sample-values';

const pictureSizes = [
  { width: 1000, height: 750 },
  { width: 900, height: 900 },
  { width: 800, height: 1000 },
] as const;

/** Draws `pictures`, varied by `subject`, and stores them as photos. Returns their ids. */
export function seedPictures(
  context: Context,
  ownerId: string,
  subject: string,
  pictures: SamplePicture[] = [],
): Promise<string[]> {
  const size = createRandom(subject).pick<{ width: number; height: number }>(pictureSizes);
  return Promise.all(
    pictures.map(async ([scene, palette], index) => {
      const id = deriveSampleId('photo', subject, index);
      const svg = isDish(scene)
        ? drawMeal(scene, id, size)
        : drawPoster({ seed: id, scene, palette, ...size });
      const bytes = await sharp(Buffer.from(svg)).png({ compressionLevel: 0 }).toBuffer();
      await storePhoto(context, ownerId, bytes, id);
      return id;
    }),
  );
}
