import { find } from 'linkifyjs';

import { textLimits } from './limits';
import { normalizeLink } from './link';
import { sanitizeLine } from './text';

/** A host with no scheme, "www." or path, which a sentence may use as a name: "Booking.com". */
const BARE_HOST = /^(?!www\.)[^/]+$/i;
const OPENING_PUNCTUATION = /[\s:,;|(<[–—-]{1,8}$/;
const CLOSING_PUNCTUATION = /^[)>\]]?[.!?,;]*/;
const LEADING_SEPARATOR = /^[\s:|–—-]+/;

/**
 * Splits `text` into its first web link and the remaining text. A link written out in full is
 * preferred to a bare host, and a bare host also stays in `remainder`.
 */
export function extractLink(text: string): { url: string | null; remainder: string } {
  const links = find(text, 'url').filter(({ value }) => {
    const url = normalizeLink(value);
    return url !== null && url.length <= textLimits.url;
  });
  const link = links.find(({ value }) => !BARE_HOST.test(value)) ?? links[0];
  if (link === undefined) return { url: null, remainder: text.trim() };

  const url = normalizeLink(link.value);
  const isPartOfSentence = BARE_HOST.test(link.value) && link.value !== text.trim();
  if (isPartOfSentence) return { url, remainder: text.trim() };
  const textBefore = text.slice(0, link.start).replace(OPENING_PUNCTUATION, '');
  const textAfter = text.slice(link.end).replace(CLOSING_PUNCTUATION, '');
  return { url, remainder: `${textBefore}${textAfter}`.replace(LEADING_SEPARATOR, '').trim() };
}

/** The parts of a share. Apps differ in which part holds the link. */
type SharedContent = { url?: string; text?: string; title?: string };

/** `title` is the sender's wording, which is used when the page gives none. It may be empty. */
export type SharedLink = { url: string; title: string };

/** Finds the link in a share or in pasted text. Null when there is none. */
export function parseSharedLink({ url, text, title }: SharedContent): SharedLink | null {
  const fromText = extractLink(text ?? '');
  const fromTitle = extractLink(title ?? '');
  const link = normalizeLink(url ?? '') ?? fromText.url ?? fromTitle.url;
  if (link === null || link.length > textLimits.url) return null;
  const [firstLine = ''] = (fromTitle.remainder || fromText.remainder).split('\n', 1);
  return { url: link, title: sanitizeLine(firstLine, textLimits.title) };
}
