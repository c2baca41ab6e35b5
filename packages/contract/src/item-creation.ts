import type { AnswerTip } from './answer';
import { getCoordinates, type Coordinates } from './coordinates';
import { getPositionBetween } from './item-position';
import { textLimits } from './limits';
import { parseMapLink } from './map-link';
import { getSavedPostTitle, type Post } from './post';
import { sanitizeLine } from './text';
import { clampItemDay, type TripSummary } from './trip';
import type { ItemChanges, NewItem, TripItem } from './trip-item';

/** The fields of an item that follow from its NewItem. The rest depend on the trip and viewer. */
export type OwnItemFields = Omit<TripItem, 'tripId' | 'addedBy' | 'source' | 'imageUrl'>;

export const UNNAMED_PIN_TITLE = 'Dropped pin';

type CreationContext = {
  trip: Pick<TripSummary, 'startDate' | 'endDate'>;
  /** The highest position in the trip, or undefined when it has no items. */
  lastPosition: number | undefined;
  /** Values for the fields that the NewItem leaves out, from its source or the item it restores. */
  defaults?: ItemChanges;
};

export function getPostItemDefaults(
  post: Pick<Post, 'type' | 'placeName' | 'city' | 'category' | 'lat' | 'lng'>,
): ItemChanges {
  const category = post.type === 'tip' ? post.category : null;
  return { title: getSavedPostTitle(post), category, lat: post.lat, lng: post.lng };
}

export function getAnswerTipItemDefaults(tip: Pick<AnswerTip, 'placeName' | 'url'>): ItemChanges {
  return { title: tip.placeName, ...(tip.url === null ? null : parseMapLink(tip.url)?.pin) };
}

/** The title of a link without a preview: "example.com/menu". */
export function formatLinkTitle(url: string): string {
  return sanitizeLine(url.replace(/^https?:\/\/(www\.)?|\/$/g, ''), textLimits.title);
}

/** Whether the item's title is a placeholder that its page's preview will replace. */
export function hasProvisionalTitle(input: Pick<NewItem, 'sourceType' | 'title' | 'url'>): boolean {
  if (input.sourceType !== 'web' || input.title !== undefined || !input.url) return false;
  return parseMapLink(input.url) === null;
}

/** The title of an item that was given none. Empty if it has no link or note either. */
export function getFallbackTitle({
  url,
  fallbackTitle,
  note = '',
}: Pick<NewItem, 'url' | 'fallbackTitle' | 'note'>): string {
  if (!url) return fallbackTitle || sanitizeLine(note.split('\n', 1).join(''), textLimits.title);
  const mapPlace = parseMapLink(url);
  return mapPlace?.name || fallbackTitle || (mapPlace ? UNNAMED_PIN_TITLE : formatLinkTitle(url));
}

function getPin(input: NewItem, defaults: ItemChanges): Coordinates | null {
  const linkPin = input.url ? parseMapLink(input.url)?.pin : null;
  return getCoordinates(input) ?? getCoordinates(defaults) ?? linkPin ?? null;
}

/** Fills in what `input` leaves out. The server and the app's pending view both use the result. */
export function buildItemFields(
  input: NewItem,
  { trip, lastPosition, defaults = {} }: CreationContext,
): OwnItemFields {
  const hasSource = input.sourceType === 'post' || input.sourceType === 'answerTip';
  const pin = getPin(input, defaults);
  return {
    id: input.id,
    sourceType: input.sourceType,
    sourceId: hasSource ? (input.sourceId ?? null) : null,
    recommendedBy: input.recommendedBy || null,
    url: input.url ?? null,
    title: input.title ?? defaults.title ?? getFallbackTitle(input),
    note: input.note ?? defaults.note ?? '',
    category: input.category ?? defaults.category ?? null,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    day: clampItemDay(input.day ?? defaults.day ?? null, trip),
    position: input.position ?? defaults.position ?? getPositionBetween(lastPosition, undefined),
    visited: input.visited ?? defaults.visited ?? false,
    replacedTitle: null,
    replacedNote: null,
    updatedAt: input.updatedAt,
  };
}
