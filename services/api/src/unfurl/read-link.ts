import type { Coordinates } from '@wayword/contract/coordinates';
import { byteLimits, textLimits } from '@wayword/contract/limits';
import { normalizeLink } from '@wayword/contract/link';
import { parseMapLink } from '@wayword/contract/map-link';

import { parsePageMetadata } from './page-metadata';
import { UnfurlError, type FetchOptions, type WebFetcher, type WebResponse } from './web-fetcher';

interface LinkContent {
  title: string | null;
  pin: Coordinates | null;
  /** The picture as the site served it. It is not validated. */
  imageBytes: Buffer | null;
}

/** Covers every redirect, the page and its picture together. */
const TIMEOUT_MS = 8_000;
const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
/** A page's title can lie hundreds of kilobytes in, behind inline scripts. */
const PAGE_OPTIONS = { accept: 'text/html,application/xhtml+xml', maxBytes: 1024 * 1024 };
const IMAGE_OPTIONS = { accept: 'image/jpeg,image/png,image/webp', maxBytes: byteLimits.photo };

function resolveLink(reference: string | null, baseUrl: string): string | null {
  if (reference === null || reference.length > textLimits.url) return null;
  const url = URL.parse(reference, baseUrl);
  return url && normalizeLink(url.href);
}

function assertSuccessStatus(status: number): void {
  if (status >= 200 && status < 300) return;
  const isTransient = status >= 500 || status === 408 || status === 429;
  throw new UnfurlError(`The response has status ${status}`, { isTransient });
}

/** Stops at a map link without fetching it, because the name and pin are in its URL. */
async function followRedirects(
  fetcher: WebFetcher,
  firstUrl: string,
  options: FetchOptions,
): Promise<{ url: string; response?: WebResponse }> {
  let url: string | null = firstUrl;
  for (let redirectCount = 0; url !== null && redirectCount <= MAX_REDIRECTS; redirectCount++) {
    if (parseMapLink(url)) return { url };
    const response = await fetcher.fetchUrl(url, options);
    if (!REDIRECT_STATUSES.includes(response.status)) {
      assertSuccessStatus(response.status);
      return { url, response };
    }
    url = resolveLink(response.headers.get('location'), url);
  }
  throw new UnfurlError('The redirects do not end at a web address', { isTransient: false });
}

/** A preview is still useful without its picture, so a failure gives null. */
async function fetchImage(
  fetcher: WebFetcher,
  url: string,
  signal: AbortSignal,
): Promise<Buffer | null> {
  try {
    const { response } = await followRedirects(fetcher, url, { ...IMAGE_OPTIONS, signal });
    const isComplete = response !== undefined && response.body.length < IMAGE_OPTIONS.maxBytes;
    return isComplete ? response.body : null;
  } catch (error) {
    if (error instanceof UnfurlError) return null;
    throw error;
  }
}

/** Reads what `link` leads to: a map's place, a page or a picture. Throws `UnfurlError`. */
export async function readLink(
  fetcher: WebFetcher,
  link: string,
  timeoutMs: number = TIMEOUT_MS,
): Promise<LinkContent> {
  const signal = AbortSignal.timeout(timeoutMs);
  const { url, response } = await followRedirects(fetcher, link, { ...PAGE_OPTIONS, signal });
  if (!response) {
    const place = parseMapLink(url);
    return { title: place?.name ?? null, pin: place?.pin ?? null, imageBytes: null };
  }

  const contentType = response.headers.get('content-type')?.toLowerCase() ?? 'text/html';
  if (!contentType.includes('html')) {
    return {
      title: null,
      pin: null,
      imageBytes: contentType.startsWith('image/') ? response.body : null,
    };
  }
  const { title, imageReference } = parsePageMetadata(response.body, contentType);
  const imageUrl = resolveLink(imageReference, url);
  return {
    title,
    pin: null,
    imageBytes: imageUrl === null ? null : await fetchImage(fetcher, imageUrl, signal),
  };
}
