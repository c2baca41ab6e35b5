import { photoLimits } from '@wayword/contract/limits';
import { lightColors } from '@wayword/tokens';
import pLimit from 'p-limit';
import sharp, { type Metadata, type ResizeOptions } from 'sharp';

import type { PhotoSize } from './photo-url';

const CARD_LONG_EDGE_PIXELS = 800;
const MAX_QUEUED_PHOTOS = 32;

/** A progressive JPEG, an interlaced PNG or an AVIF is decoded whole, at several bytes a pixel. */
const LARGE_IMAGE_PIXELS = 25_000_000;

// Two encoders leave two of libuv's four threads for files and DNS.
const limitEncoders = pLimit(2);
const limitLargeImages = pLimit(1);

// No image is processed twice, so libvips' operation cache would only hold memory.
sharp.cache(false);

// The SVG file loader could read neighbouring files. Our own drawings are loaded from buffers.
sharp.block({ operation: ['VipsForeignLoadSvgFile'] });

/** An image's bytes, or the path of a file that holds them. */
export type PhotoSource = Buffer | string;

export type PhotoRejection = 'unsupportedFormat' | 'tooManyPixels' | 'corrupt' | 'queueFull';

export interface EncodedPhoto {
  copies: Record<PhotoSize, Buffer>;
  width: number;
  height: number;
}

/** Reads the header only. Resolves to undefined if `source` is not an image. */
async function readMetadata(source: PhotoSource): Promise<Metadata | undefined> {
  try {
    return await sharp(source, { limitInputPixels: false }).metadata();
  } catch {
    return undefined;
  }
}

/** HEIC and AVIF share a container, but sharp decodes only AVIF. */
function isSupportedFormat({ format, compression }: Metadata): boolean {
  return ['jpeg', 'png', 'webp'].includes(format) || (format === 'heif' && compression === 'av1');
}

function buildResizeOptions(longEdgePixels: number): ResizeOptions {
  return { width: longEdgePixels, height: longEdgePixels, fit: 'inside', withoutEnlargement: true };
}

async function encodeCopies(source: PhotoSource): Promise<EncodedPhoto> {
  // Some phone cameras write JPEGs that decode with warnings, which the default level refuses.
  const { data: full, info } = await sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(buildResizeOptions(photoLimits.longEdgePixels))
    .flatten({ background: lightColors.card })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
  const card = await sharp(full)
    .resize(buildResizeOptions(CARD_LONG_EDGE_PIXELS))
    .jpeg({ quality: 78 })
    .toBuffer();
  return { copies: { full, card }, width: info.width, height: info.height };
}

/** Converts `source` to upright sRGB JPEGs that carry no metadata. */
export async function encodePhoto(
  source: PhotoSource,
): Promise<EncodedPhoto | { rejection: PhotoRejection }> {
  const metadata = await readMetadata(source);
  if (!metadata || !isSupportedFormat(metadata)) return { rejection: 'unsupportedFormat' };
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > photoLimits.inputPixels) return { rejection: 'tooManyPixels' };
  if (limitEncoders.pendingCount + limitLargeImages.pendingCount >= MAX_QUEUED_PHOTOS) {
    return { rejection: 'queueFull' };
  }

  const queueEncoding = () => limitEncoders(encodeCopies, source);
  try {
    return await (pixelCount > LARGE_IMAGE_PIXELS
      ? limitLargeImages(queueEncoding)
      : queueEncoding());
  } catch {
    return { rejection: 'corrupt' };
  }
}
