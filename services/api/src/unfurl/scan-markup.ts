import { Parser } from 'htmlparser2';

/** The parser's work per tag grows with the depth, and no real document nests this deep. */
const MAX_DEPTH = 256;

export type Attributes = Record<string, string | undefined>;

interface MarkupHandlers {
  onOpenTag(name: string, attributes: Attributes): void;
  /** `isImplied` is true unless the document has a closing tag for the element. */
  onCloseTag(name: string, isImplied: boolean): void;
  onText(text: string): void;
}

/**
 * Reports the tags and decoded text of untrusted HTML or XML in linear time. It builds no tree,
 * which for a few megabytes of small tags would take seconds and a gigabyte of memory.
 */
export function scanMarkup(
  markup: string,
  { onOpenTag, onCloseTag, onText }: MarkupHandlers,
  options: { xmlMode?: boolean } = {},
): void {
  let depth = 0;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        depth += 1;
        if (depth > MAX_DEPTH) parser.pause();
        onOpenTag(name, attributes);
      },
      onclosetag(name, isImplied) {
        depth -= 1;
        onCloseTag(name, isImplied);
      },
      ontext: onText,
    },
    options,
  );
  parser.end(markup);
}
