import type { Post } from '@wayword/contract/post';

import type { Place } from '../place/place-text';

export type SaveSource = {
  sourceType: 'post' | 'answerTip';
  sourceId: string;
  /** Other tips on the same place. A trip that holds one of them counts as holding this source. */
  equivalentIds?: readonly string[];
};

/** What to save, and the place that decides which trips are offered first. */
export type SaveRequest = Place & { sources: readonly SaveSource[] };

export function createPostSaveRequest({
  id,
  city,
  country,
}: Pick<Post, 'id' | 'city' | 'country'>): SaveRequest {
  return { city, country, sources: [{ sourceType: 'post', sourceId: id }] };
}
