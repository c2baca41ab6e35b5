import { formatCount, createTextSchema } from './text';
import { textLimits } from './limits';

/** Matches "https:" and "mailto:", but not the host and port of "example.com:8080". */
const SCHEME_PREFIX = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;

/** Returns `text` as an absolute http(s) URL, adding a missing scheme, or null if it is not one. */
export function normalizeLink(text: string): string | null {
  const trimmedText = text.trim();
  // Parsing an internationalized host name takes quadratic time.
  if (trimmedText.length > textLimits.url) return null;
  const hasScheme = SCHEME_PREFIX.test(trimmedText);
  let url: URL;
  try {
    url = new URL(hasScheme ? trimmedText : `https://${trimmedText}`);
  } catch {
    return null;
  }
  if (url.protocol !== 'http:' && url.protocol !== 'https:') return null;
  if (url.username !== '' || url.password !== '') return null;
  if (!hasScheme && !url.hostname.includes('.')) return null;
  return url.href;
}

/** The host of `url` as users read it: "example.com". */
export function formatLinkHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

/** A link, or the empty string. */
const linkTextSchema = createTextSchema({ label: 'Link', max: textLimits.url })
  .refine(
    (text) => text === '' || normalizeLink(text) !== null,
    'Link must be a web address, like example.com.',
  )
  .overwrite((text) => normalizeLink(text) ?? text)
  .refine(
    (url) => url.length <= textLimits.url,
    `Link can be at most ${formatCount(textLimits.url)} characters.`,
  );

export const linkSchema = linkTextSchema.refine((url) => url !== '', 'Link is required.');

/** An empty field means no link. */
export const optionalLinkSchema = linkTextSchema.transform((url) => url || null).nullish();
