import type { LinkPreview } from '@wayword/contract/link-preview';

import { UnfurlError } from '../../unfurl/web-fetcher';
import type { Context } from '../context';
import { DomainError } from '../domain-error';
import { fetchLinkPreview } from './fetch-link-preview';

/** Every failure gets the same reply, so that it reveals nothing about the server's network. */
export async function unfurlLink(
  context: Context,
  userId: string,
  url: string,
): Promise<LinkPreview> {
  try {
    const { title, pin, photo } = await fetchLinkPreview(context, userId, url);
    return {
      title,
      imageUrl: photo?.cardUrl ?? null,
      photoId: photo?.id ?? null,
      lat: pin?.lat ?? null,
      lng: pin?.lng ?? null,
    };
  } catch (error) {
    if (!(error instanceof UnfurlError)) throw error;
    throw new DomainError('unfurl_failed', 'We couldn’t open this page.');
  }
}
