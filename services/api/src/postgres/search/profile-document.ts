import { extractLexemes } from './lexemes';

/** Names are short, so their prefixes are stored: one index entry is much faster than a range. */
export function createPrefixLexeme(prefix: string): string {
  return `${prefix}*`;
}

function listPrefixLexemes(lexeme: string): string[] {
  const characters = Array.from(lexeme);
  return characters.map((_character, index) =>
    createPrefixLexeme(characters.slice(0, index + 1).join('')),
  );
}

/** The lexemes of a profile. The handle "ana_silva" is also found as "anasilva". */
export function buildProfileDocument(handle: string, displayName: string): string[] {
  const lexemes = extractLexemes(`${handle} ${handle.replaceAll('_', '')} ${displayName}`);
  return [...lexemes, ...lexemes.flatMap(listPrefixLexemes)];
}
