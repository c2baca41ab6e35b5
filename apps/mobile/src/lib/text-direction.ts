const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Prepares a user's `text` for an English line. Right-to-left text would otherwise reverse a line
 * that it starts, and move a number that follows it.
 */
export function isolateDirection(text: string): string {
  if (!RIGHT_TO_LEFT_CHARACTER.test(text)) return text;
  return `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Joins the non-empty `facts` from left to right: "Lisbon · 3–7 May". */
export function joinFacts(facts: readonly (string | false | null | undefined)[]): string {
  return facts.flatMap((fact) => (fact ? isolateDirection(fact) : [])).join(' · ');
}
