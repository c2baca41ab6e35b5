import { textLimits } from '@wayword/contract/limits';
import { sanitizeLine } from '@wayword/contract/text';
import { decodeBuffer } from 'encoding-sniffer';

import { scanMarkup } from './scan-markup';

interface PageMetadata {
  title: string | null;
  /** As the page writes it, so possibly relative. */
  imageReference: string | null;
}

/** Pages often declare their encoding later than the 1,024 bytes that the standard allows. */
const ENCODING_SCAN_BYTES = 64 * 1024;
const TITLE_KEYS = ['og:title', 'twitter:title', 'title'];
const IMAGE_KEYS = ['og:image', 'og:image:url', 'twitter:image'];
/** The titles of bot checks, which some sites serve with status 200. */
const BOT_CHECK_TITLE =
  /^(just a moment|attention required! \| cloudflare|access denied|robot check)[.…]*$/i;

function decodePage(bytes: Buffer, contentType: string): string {
  return decodeBuffer(bytes, {
    transportLayerEncodingLabel: /charset=["']?([\w:.-]+)/i.exec(contentType)?.[1],
    maxBytes: ENCODING_SCAN_BYTES,
    defaultEncoding: 'utf-8',
  });
}

/** Maps each meta tag's key to its first value, and `title` to the document's title. */
function collectValues(html: string): Map<string, string> {
  const values = new Map<string, string>();
  let titleText: string | null = null;
  let isInsideSvg = false;

  function addValue(key: string | undefined, value: string | null | undefined): void {
    if (key && value?.trim() && !values.has(key)) values.set(key, value.trim());
  }

  scanMarkup(html, {
    onOpenTag(name, attributes) {
      if (name === 'meta')
        addValue((attributes.property ?? attributes.name)?.toLowerCase(), attributes.content);
      if (name === 'svg') isInsideSvg = true;
      if (name === 'title' && !isInsideSvg) titleText = '';
    },
    onText(text) {
      if (titleText !== null) titleText += text;
    },
    onCloseTag(name) {
      if (name === 'svg') isInsideSvg = false;
      if (name !== 'title') return;
      addValue('title', titleText);
      titleText = null;
    },
  });
  return values;
}

export function parsePageMetadata(bytes: Buffer, contentType: string): PageMetadata {
  const values = collectValues(decodePage(bytes, contentType));
  const findValue = (keys: string[]): string =>
    keys.map((key) => values.get(key)).find(Boolean) ?? '';
  const title = sanitizeLine(findValue(TITLE_KEYS), textLimits.title);
  return {
    title: title === '' || BOT_CHECK_TITLE.test(title) ? null : title,
    imageReference: findValue(IMAGE_KEYS) || null,
  };
}
