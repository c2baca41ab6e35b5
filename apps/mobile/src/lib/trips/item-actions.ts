import { POSITION_STEP } from '@wayword/contract/item-position';
import { countLimits } from '@wayword/contract/limits';
import { formatCount } from '@wayword/contract/text';
import {
  itemChangesSchema,
  newItemSchema,
  type ItemChanges,
  type NewItem,
  type TripItem,
} from '@wayword/contract/trip-item';

import { createRefusal, parseInput } from '../api/api-error';
import { diffFields, filterFields, hasFields } from '../changed-fields';
import { prepareDeletion } from '../outbox/discard-op';
import { enqueueWrite } from '../outbox/op-storage';
import type { Services } from '../runtime/services';
import { buildItemPreview } from './item-preview';
import { requireTrip } from './trip-selectors';

/** `imageUrl` and `source` are not sent: they are shown until the server has replied. */
export type ItemInput = Omit<NewItem, 'id' | 'updatedAt'> &
  Partial<Pick<TripItem, 'id' | 'imageUrl' | 'source'>>;

/** Adds the items in one request. One without a `position` goes to the end. Returns their ids. */
export function addItems(services: Services, tripId: string, items: ItemInput[]): string[] {
  if (items.length === 0) return [];
  const state = services.store.getState();
  const trip = requireTrip(state, tripId);
  if (trip.items.length + items.length > countLimits.tripItems) {
    const limit = formatCount(countLimits.tripItems);
    throw createRefusal('limit_reached', `A trip can hold at most ${limit} items.`);
  }

  const updatedAt = services.serverClock.createTimestamp();
  const lastPosition = trip.items[trip.items.length - 1]?.position ?? 0;
  const inputs: NewItem[] = [];
  const previews: TripItem[] = [];
  for (const [index, { imageUrl, source, ...fields }] of items.entries()) {
    const input = parseInput(newItemSchema, {
      ...fields,
      id: fields.id ?? services.adapters.createId(),
      position: fields.position ?? lastPosition + (index + 1) * POSITION_STEP,
      updatedAt,
    });
    inputs.push(input);
    previews.push({
      ...buildItemPreview(state, trip, input),
      ...filterFields({ imageUrl, source }),
    });
  }

  const payload = { tripId, tripTitle: trip.title, inputs, previews };
  enqueueWrite(services, { kind: 'addItems', payload });
  return inputs.map((input) => input.id);
}

export function addItem(services: Services, tripId: string, item: ItemInput): string {
  const id = item.id ?? services.adapters.createId();
  addItems(services, tripId, [{ ...item, id }]);
  return id;
}

/**
 * Sends only the fields that differ from the item. A form passes the item that it opened instead
 * of its id: a field that the user left alone then cannot undo another member's edit, and the
 * edit is kept for its author even if the item was removed in the meantime.
 */
export function editItem(
  services: Services,
  tripId: string,
  target: string | TripItem,
  fields: ItemChanges,
): void {
  const trip = requireTrip(services.store.getState(), tripId);
  const itemId = typeof target === 'string' ? target : target.id;
  const currentItem = trip.items.find(({ id }) => id === itemId);
  const item = typeof target === 'string' ? currentItem : target;
  if (!item) throw createRefusal('item_removed', 'This was removed from the trip.');

  const changes = diffFields(item, parseInput(itemChangesSchema, fields), [['lat', 'lng']]);
  if (!hasFields(changes)) return;

  const updatedAt = services.serverClock.createTimestamp((currentItem ?? item).updatedAt);
  const payload = { tripId, tripTitle: trip.title, item: currentItem ?? item, changes, updatedAt };
  enqueueWrite(services, { kind: 'editItem', payload });
}

export function removeItem(services: Services, tripId: string, itemId: string): void {
  const trip = requireTrip(services.store.getState(), tripId);
  const item = trip.items.find(({ id }) => id === itemId);
  if (!item) return;
  prepareDeletion(services, itemId);
  enqueueWrite(services, { kind: 'removeItem', payload: { tripId, tripTitle: trip.title, item } });
}

/** Removal is final, so Undo adds the item again under a new id, which is returned. */
export function restoreItem(services: Services, tripId: string, item: TripItem): string {
  const { id, ...fields } = item;
  // An answer tip's link belongs to the tip, and is never copied into the item.
  const url = item.sourceType === 'answerTip' ? undefined : item.url;
  return addItem(services, tripId, { ...fields, url, restoresItemId: id });
}
