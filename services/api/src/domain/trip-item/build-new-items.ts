import {
  buildItemFields,
  getAnswerTipItemDefaults,
  getPostItemDefaults,
  hasProvisionalTitle,
} from '@wayword/contract/item-creation';
import { getEarlierInstant } from '@wayword/contract/item-merge';
import { isShortMapLink } from '@wayword/contract/map-link';
import type { TripSummary } from '@wayword/contract/trip';
import type { ItemChanges, NewItem, SourceType } from '@wayword/contract/trip-item';

import type { Queryable } from '../../postgres/database';
import { lockOwnPhotos } from '../../postgres/photos/photos';
import {
  listSourceAnswerTips,
  listSourcePosts,
  type SourceAnswerTip,
  type SourcePost,
} from '../../postgres/trips/trip-item-sources';
import { listStoredItems, type StoredItem } from '../../postgres/trips/trip-items';
import { DomainError } from '../domain-error';
import { createItemNotFoundError } from './item-errors';

interface BuiltItem extends StoredItem {
  /** True if the item is a copy of a removed one, which is not a new save of its source. */
  isRestored: boolean;
  needsPreview: boolean;
}

interface Destination {
  userId: string;
  trip: TripSummary;
  lastPosition: number | undefined;
}

/** The rows that new items refer to, by id. Each map holds only what the user may use. */
interface References {
  posts: Map<string, SourcePost>;
  answerTips: Map<string, SourceAnswerTip>;
  photos: Map<string, { storageKey: string }>;
  originalItems: Map<string, StoredItem>;
}

export function listSourceIds(
  items: Pick<NewItem, 'sourceType' | 'sourceId'>[],
  sourceType: SourceType,
): string[] {
  return items.flatMap((item) => (item.sourceType === sourceType ? (item.sourceId ?? []) : []));
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

async function readReferences(
  transaction: Queryable,
  { userId, trip }: Destination,
  inputs: NewItem[],
): Promise<References> {
  const postIds = listSourceIds(inputs, 'post');
  const tipIds = listSourceIds(inputs, 'answerTip');
  const photoIds = inputs.flatMap((input) => input.photoId ?? []);
  const originalIds = inputs.flatMap((input) => input.restoresItemId ?? []);
  return {
    posts: indexById(await listSourcePosts(transaction, userId, postIds)),
    answerTips: indexById(await listSourceAnswerTips(transaction, userId, tipIds)),
    photos: indexById(await lockOwnPhotos(transaction, userId, photoIds)),
    originalItems: indexById(await listStoredItems(transaction, trip.id, originalIds)),
  };
}

function resolveSource(
  { sourceType, sourceId }: NewItem,
  { posts, answerTips }: References,
): { defaults?: ItemChanges; url?: string | null } {
  if (sourceType === 'web' || sourceType === 'note') return {};
  const post = sourceType === 'post' && sourceId && posts.get(sourceId);
  if (post) return { defaults: getPostItemDefaults(post) };
  const tip = sourceType === 'answerTip' && sourceId && answerTips.get(sourceId);
  if (tip) return { defaults: getAnswerTipItemDefaults(tip), url: tip.url };
  throw new DomainError('not_found', 'This tip is no longer available.');
}

function buildItem(input: NewItem, references: References, destination: Destination): BuiltItem {
  const source = resolveSource(input, references);
  const fields = buildItemFields(input, { ...destination, defaults: source.defaults });
  // Only an input that relied on an unknown `restoresItemId` can be incomplete.
  const isIncomplete = fields.title === '' || (fields.sourceType === 'web' && fields.url === null);
  if (isIncomplete) throw createItemNotFoundError();
  const link = fields.url ?? source.url ?? null;
  const isPinPending = fields.lat === null && link !== null && isShortMapLink(link);
  const photo = input.photoId ? references.photos.get(input.photoId) : undefined;
  const titleProvisional = hasProvisionalTitle(input);
  return {
    ...fields,
    addedBy: destination.userId,
    imageKey: photo?.storageKey ?? null,
    titleProvisional,
    isRestored: false,
    needsPreview: titleProvisional || isPinPending,
  };
}

/** The copy keeps `addedBy`, on which members' access to a private ask's tips depends. */
function buildRestoredItem(
  input: NewItem,
  original: StoredItem,
  destination: Destination,
): BuiltItem {
  const { sourceType, sourceId, recommendedBy, url, addedBy, imageKey } = original;
  const fields = buildItemFields(
    { ...input, sourceType, sourceId, recommendedBy, url },
    { ...destination, defaults: original },
  );
  const titleProvisional = original.titleProvisional && fields.title === original.title;
  return {
    ...fields,
    addedBy,
    imageKey,
    titleProvisional,
    isRestored: true,
    needsPreview: titleProvisional,
  };
}

/** Throws `not_found` for a source that the user may not see. An unknown photo is left out. */
export async function buildNewItems(
  transaction: Queryable,
  destination: Destination,
  inputs: NewItem[],
): Promise<BuiltItem[]> {
  const references = await readReferences(transaction, destination, inputs);
  const now = new Date().toISOString();
  let { lastPosition } = destination;
  return inputs.map((input) => {
    const original = input.restoresItemId && references.originalItems.get(input.restoresItemId);
    const item = original
      ? buildRestoredItem(input, original, destination)
      : buildItem(input, references, { ...destination, lastPosition });
    lastPosition = Math.max(item.position, lastPosition ?? item.position);
    return { ...item, updatedAt: getEarlierInstant(item.updatedAt, now) };
  });
}
