import { getResponderName } from '@wayword/contract/answer';
import { getAnswerTipItemDefaults, getPostItemDefaults } from '@wayword/contract/item-creation';
import { compareItemPositions } from '@wayword/contract/item-position';
import type { ItemChanges, NewItem, TripItem } from '@wayword/contract/trip-item';

import { findVisiblePost } from './post-handlers';
import {
  getUserSummary,
  isBlockedPair,
  MEMORY_SERVER_URL,
  RequestError,
  type HandlerInput,
  type StoredItem,
  type StoredTrip,
} from './state';

type SourceView = { defaults: ItemChanges; fields: Partial<TripItem> };

export function requireTrip({ state, userId, params }: HandlerInput) {
  const trip = state.trips.get(params.id);
  if (!trip?.memberIds.has(userId))
    throw new RequestError('not_found', 'This trip isn’t available.');
  return trip;
}

export function findSource(
  { state, userId }: HandlerInput,
  { sourceId }: Pick<NewItem, 'sourceId'>,
): SourceView | undefined {
  const post = findVisiblePost(state, userId, sourceId);
  if (post) {
    const recommendations = [
      { name: post.author.displayName, userId: post.authorId, text: post.body },
    ];
    const source = {
      postId: post.id,
      postType: post.type,
      budgetBand: post.budgetBand,
      recommendations,
    };
    return {
      defaults: getPostItemDefaults(post),
      fields: { source, imageUrl: post.photos[0]?.cardUrl ?? null },
    };
  }
  for (const answer of state.answers.values()) {
    const tip = answer.tips.find(({ id }) => id === sourceId);
    if (!tip) continue;
    const postId = findVisiblePost(state, userId, answer.askId)?.id ?? null;
    const recommendations = [
      { name: getResponderName(answer), userId: answer.authorId, text: tip.note },
    ];
    const source = { postId, postType: 'ask' as const, budgetBand: null, recommendations };
    return { defaults: getAnswerTipItemDefaults(tip), fields: { source, url: tip.url } };
  }
  return undefined;
}

export function buildItemView(input: HandlerInput, item: StoredItem) {
  return { ...item, ...findSource(input, item)?.fields };
}

export function buildTripView(input: HandlerInput, trip: StoredTrip) {
  const { state, userId: viewerId } = input;
  return {
    ...trip,
    items: [...trip.items.values()]
      .filter((item) => !item.isRemoved)
      .sort(compareItemPositions)
      .map((item) => buildItemView(input, item)),
    members: [...trip.memberIds].map((userId) => ({
      userId,
      role: userId === trip.ownerId ? 'owner' : 'editor',
      user: isBlockedPair(state, viewerId, userId) ? null : getUserSummary(state, userId),
    })),
    invitedUserIds: [...trip.invitedUserIds],
    inviteUrl: `${MEMORY_SERVER_URL}/i/${trip.inviteToken}`,
  };
}
