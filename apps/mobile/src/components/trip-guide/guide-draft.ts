import { countLimits, textLimits } from '@wayword/contract/limits';
import type { NewPost } from '@wayword/contract/post-input';
import { truncateText } from '@wayword/contract/text';
import { createNameKey } from '@wayword/contract/text-folding';
import { countTripDays, type TripSummary } from '@wayword/contract/trip';
import { isPlainNote, type TripItem } from '@wayword/contract/trip-item';

/** All that a guide takes from an item. `tipId` is set for the guide author's own tip. */
type GuidePlace = { name: string; tipId: string | null };

/** Reminders, articles, asks and guides are left out, because their titles are someone's words. */
function isGuideStop(item: TripItem): boolean {
  if (item.sourceType === 'answerTip') return true;
  if (item.sourceType === 'note') return !isPlainNote(item) || item.url !== null;
  if (item.source) return item.source.postType === 'tip';
  return item.lat !== null || item.category !== null;
}

/** The places among `items`, in order. A place that is planned twice is listed once. */
export function listGuidePlaces(items: readonly TripItem[], authorId: string): GuidePlace[] {
  const placesByKey = new Map<string, GuidePlace>();
  for (const item of items.filter(isGuideStop)) {
    const key = `${createNameKey(item.title)} ${item.lat} ${item.lng}`;
    const isOwnTip =
      item.sourceType === 'post' && item.source?.recommendations[0]?.userId === authorId;
    if (!placesByKey.has(key))
      placesByKey.set(key, { name: item.title, tipId: isOwnTip ? item.sourceId : null });
  }
  return [...placesByKey.values()];
}

function formatGuideTitle(trip: TripSummary): string {
  const dayCount = countTripDays(trip);
  if (dayCount === null) return trip.destination;
  const duration = dayCount === 1 ? 'A day' : `${dayCount} days`;
  return truncateText(`${duration} in ${trip.destination}`, textLimits.title);
}

type GuideDraft = Omit<Extract<NewPost, { type: 'guide' }>, 'id'>;

/**
 * A draft with one empty section per place. It holds no recommendation, note or photo of the trip,
 * and neither the trip's title nor its dates.
 */
export function buildGuideDraft(
  trip: TripSummary,
  places: readonly GuidePlace[],
  createId: () => string,
): GuideDraft {
  return {
    type: 'guide',
    status: 'draft',
    visibility: 'public',
    title: formatGuideTitle(trip),
    body: '',
    city: trip.destination,
    country: trip.country,
    sections: places
      .slice(0, countLimits.guideSections)
      .map(({ name, tipId }) => ({ id: createId(), heading: name, body: '', tipId })),
  };
}
