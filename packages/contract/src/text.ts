import * as z from 'zod';

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\u0000\uD800-\uDFFF]/u;

/**
 * Normalizing a run of combining marks takes quadratic time. As in Unicode's Stream-Safe Text Format
 * (UAX #15), U+034F splits the run after every 30, which is more than any language uses.
 */
const LONG_MARK_RUN = /(?:(?!\u034F)\p{M}){30}(?!\u034F)(?=\p{M})/gu;

/** The canonical form in which text is measured and stored: trimmed, NFC, LF line breaks. */
export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(LONG_MARK_RUN, '$&\u034F').normalize('NFC').trim();
}

/** `normalizeText` for single-line fields: line breaks and tabs become one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/[\n\t]+/g, ' ');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Shortens `text` to at most `maxLength` code points, ending in an ellipsis when cut. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  const keptText = codePoints.slice(0, maxLength - 1).join('');
  return `${keptText.trimEnd()}…`;
}

/** Control characters other than tab and line breaks, noncharacters and unpaired surrogates. */
const UNPRINTABLE_CHARACTERS = /[\u0000-\u0008\v\f\u000E-\u001F\uD800-\uDFFF\uFFFE\uFFFF]/gu;

export function removeUnprintableCharacters(text: string): string {
  return text.replace(UNPRINTABLE_CHARACTERS, '');
}

/** Makes text that nobody typed into a field, such as a file's, valid for a multiline field. */
export function sanitizeText(text: string, maxLength: number): string {
  return truncateText(normalizeText(removeUnprintableCharacters(text)), maxLength);
}

/** `sanitizeText` for single-line fields: each run of whitespace becomes one space. */
export function sanitizeLine(text: string, maxLength: number): string {
  return sanitizeText(text.replace(/\s+/g, ' '), maxLength);
}

/** "1,204" for an integer. Schemas call it at startup, where loading `Intl` data is too slow. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 tip" or "1,204 tips". `noun` must take a regular plural. */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

type TextRules = {
  /** The field's name as users read it in error messages. */
  label: string;
  max: number;
  min?: number;
  multiline?: boolean;
};

export function createTextSchema({ label, max, min = 0, multiline }: TextRules): z.ZodString {
  const requiredMessage = `${label} is required.`;
  const tooShortMessage = min > 1 ? `${label} needs at least ${min} characters.` : requiredMessage;
  const tooLongMessage = `${label} can be at most ${formatCount(max)} characters.`;

  function findTextError(text: string): string | null {
    const length = countCodePoints(text);
    if (length < min) return tooShortMessage;
    if (length > max) return tooLongMessage;
    if (UNSTORABLE_CHARACTER.test(text)) return `${label} has a character that can’t be saved.`;
    return null;
  }

  return z
    .string({
      error: (issue) => (issue.input === undefined ? requiredMessage : `${label} must be text.`),
    })
    .overwrite(multiline ? normalizeText : normalizeLine)
    .superRefine((text, context) => {
      const message = findTextError(text);
      if (message !== null) context.addIssue({ code: 'custom', message });
    })
    .meta({ minLength: min, maxLength: max });
}
