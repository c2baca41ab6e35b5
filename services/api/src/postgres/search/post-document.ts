import { getCountryName } from '@wayword/contract/country';
import type { BudgetBand, Category } from '@wayword/contract/fields';
import type { PostType } from '@wayword/contract/post';

import { createFilterLexeme, createMonthLexeme, extractLexemes } from './lexemes';

/** A tsvector holds at most 1 MB. This is enough for about 30,000 distinct words. */
const MAX_DOCUMENT_BYTES = 250_000;

export interface IndexedPost {
  type: PostType;
  city: string;
  cityKey: string;
  country: string;
  categories: Category[];
  budgetBand: BudgetBand | null;
  createdAt: string;
  /** The title, the place name, the body and a guide's sections. */
  text: string;
}

/** The lexemes of `post`: its filters, the names of its place and categories, then its text. */
export function buildPostDocument(post: IndexedPost): string[] {
  const categoryNames = post.categories.filter((category) => category !== 'other');
  const lexemes = [
    createMonthLexeme(post.createdAt),
    createFilterLexeme('type', post.type),
    createFilterLexeme('city', post.cityKey),
    createFilterLexeme('country', post.country),
    ...post.categories.map((category) => createFilterLexeme('category', category)),
    ...(post.budgetBand === null ? [] : [createFilterLexeme('budget', post.budgetBand)]),
    ...extractLexemes(
      [post.city, getCountryName(post.country), ...categoryNames, post.text].join(' '),
    ),
  ];
  let byteCount = 0;
  return lexemes.filter((lexeme) => {
    byteCount += Buffer.byteLength(lexeme);
    return byteCount <= MAX_DOCUMENT_BYTES;
  });
}
