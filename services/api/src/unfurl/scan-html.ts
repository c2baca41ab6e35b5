import { Parser } from 'htmlparser2';

/** The parser's work per tag grows with the depth, and no real page nests this deep. */
const MAX_DEPTH = 256;

export interface HtmlHandlers {
  onOpenTag(name: string, attributes: Record<string, string | undefined>): void;
  onCloseTag(name: string): void;
  onText(text: string): void;
}

/** Reports the tags and decoded text of untrusted `html` in linear time, without building a tree. */
export function scanHtml(html: string, { onOpenTag, onCloseTag, onText }: HtmlHandlers): void {
  let depth = 0;
  const parser = new Parser({
    onopentag(name, attributes) {
      depth += 1;
      if (depth > MAX_DEPTH) parser.pause();
      onOpenTag(name, attributes);
    },
    onclosetag(name) {
      depth -= 1;
      onCloseTag(name);
    },
    ontext: onText,
  });
  parser.end(html);
}
