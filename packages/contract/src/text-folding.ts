/** Latin, Greek and Cyrillic accents and Arabic vowel marks. Japanese voicing marks are kept. */
const DIACRITICS = /[\u0300-\u036f\u064b-\u0652]/g;
const PUNCTUATION_AND_SPACE = /[\p{P}\s]+/gu;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes case, accents and character width, for matching: "Łódź" becomes "lodz". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** The key on which city and place names match: no case, accents, punctuation or spaces. */
export function createNameKey(name: string): string {
  const foldedName = foldText(name).trim();
  return foldedName.replace(PUNCTUATION_AND_SPACE, '') || foldedName;
}
