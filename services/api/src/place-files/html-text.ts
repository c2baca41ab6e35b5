import { scanMarkup } from '../unfurl/scan-markup';

const BLOCK_TAGS = new Set(['p', 'div', 'li', 'tr', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6']);
const CELL_TAGS = new Set(['td', 'th']);
const HIDDEN_TAGS = new Set(['script', 'style']);

/** Converts a KML description to plain text, and returns the target of its first link. */
export function convertHtmlToText(html: string): { text: string; link: string | undefined } {
  const lines: string[] = [];
  let line = '';
  let link: string | undefined;
  let isHidden = false;

  function endLine(): void {
    lines.push(line.trimEnd());
    line = '';
  }

  scanMarkup(html, {
    onOpenTag(name, attributes) {
      if (name === 'br' || (BLOCK_TAGS.has(name) && line !== '')) endLine();
      if (name === 'a') link ??= attributes.href;
      isHidden = HIDDEN_TAGS.has(name);
    },
    onText(text) {
      if (!isHidden) line += text.replaceAll('\u00a0', ' ');
    },
    onCloseTag(name) {
      if (BLOCK_TAGS.has(name) && line !== '') endLine();
      if (CELL_TAGS.has(name)) line += ' ';
      isHidden = false;
    },
  });
  endLine();
  return { text: lines.join('\n'), link };
}

/** The inverse of `convertHtmlToText`: map apps render a KML description as HTML. */
export function convertTextToHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}
