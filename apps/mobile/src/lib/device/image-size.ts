import { photoLimits } from '@wayword/contract/limits';

export type ImageSize = { width: number; height: number };
export type ImageFile = ImageSize & { uri: string };

/** Scales `size` down until its long edge is within the limit. A smaller image keeps its size. */
export function limitImageSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, photoLimits.longEdgePixels / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export const UPLOAD_QUALITY = 0.85;
