import type { Coordinates } from '@wayword/contract/coordinates';
import type { Photo } from '@wayword/contract/photo';

import { readLink } from '../../unfurl/read-link';
import type { Context } from '../context';
import { DomainError } from '../domain-error';
import { storePhoto } from '../photo/store-photo';
import { consumeRateLimit } from '../rate-limit';
import { rateLimits } from '../rate-limit-table';

interface FetchedPreview {
  title: string | null;
  pin: Coordinates | null;
  photo: Photo | null;
}

/** A picture that is refused as a photo is left out of the preview. */
async function storePreviewImage(
  context: Context,
  userId: string,
  bytes: Buffer,
): Promise<Photo | null> {
  try {
    return await storePhoto(context, userId, bytes);
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

/**
 * Every fetch counts against `userId`, and a site's picture is served only as our own re-encoded
 * copy. Throws `UnfurlError` or `RateLimitError`.
 */
export async function fetchLinkPreview(
  context: Context,
  userId: string,
  url: string,
): Promise<FetchedPreview> {
  await consumeRateLimit(context.database, rateLimits.linkPreviewsPerUser, userId);
  const { title, pin, imageBytes } = await readLink(context.webFetcher, url);
  return {
    title,
    pin,
    photo: imageBytes && (await storePreviewImage(context, userId, imageBytes)),
  };
}
