import { getResponderName } from '@wayword/contract/answer';
import {
  buildItemFields,
  getAnswerTipItemDefaults,
  getPostItemDefaults,
} from '@wayword/contract/item-creation';
import type { Trip } from '@wayword/contract/trip';
import type { NewItem, TripItem } from '@wayword/contract/trip-item';

import { findCachedAnswers, findCachedPost } from '../posts/cached-posts';
import { requireAccount } from '../session/session-slice';
import type { RootState } from '../store/root-reducer';

const uncachedSourceFields = { title: 'Saved tip' };

function findPostFields(state: RootState, postId: string): Partial<TripItem> {
  const post = findCachedPost(state, postId);
  if (!post) return uncachedSourceFields;
  const recommendations = [
    { name: post.author.displayName, userId: post.authorId, text: post.body },
  ];
  return {
    ...getPostItemDefaults(post),
    imageUrl: post.photos[0]?.cardUrl,
    source: { postId, postType: post.type, budgetBand: post.budgetBand, recommendations },
  };
}

function findAnswerTipFields(state: RootState, tipId: string): Partial<TripItem> {
  for (const answer of findCachedAnswers(state)) {
    const tip = answer.tips.find(({ id }) => id === tipId);
    if (!tip) continue;
    const recommendations = [
      { name: getResponderName(answer), userId: answer.authorId, text: tip.note },
    ];
    return {
      ...getAnswerTipItemDefaults(tip),
      url: tip.url,
      source: { postId: answer.askId, postType: 'ask', budgetBand: null, recommendations },
    };
  }
  return uncachedSourceFields;
}

function findSourceFields(state: RootState, { sourceType, sourceId }: NewItem): Partial<TripItem> {
  if (!sourceId) return {};
  return sourceType === 'post'
    ? findPostFields(state, sourceId)
    : findAnswerTipFields(state, sourceId);
}

/** The item as the server will return it, as far as the cache knows its source. */
export function buildItemPreview(state: RootState, trip: Trip, input: NewItem): TripItem {
  const defaults = findSourceFields(state, input);
  const fields = buildItemFields(input, { trip, lastPosition: undefined, defaults });
  return {
    ...fields,
    tripId: trip.id,
    addedBy: requireAccount(state).id,
    url: fields.url ?? defaults.url ?? null,
    imageUrl: defaults.imageUrl ?? null,
    source: defaults.source ?? null,
  };
}
