import { budgetLabels, categoryLabels } from '@wayword/contract/fields';
import { formatLinkHost } from '@wayword/contract/link';
import { normalizeLine } from '@wayword/contract/text';
import type { TripMember } from '@wayword/contract/trip';
import { isPlainNote, type TripItem } from '@wayword/contract/trip-item';
import { getFirstName } from '@wayword/contract/user';

/** The name of the member who added `item`. Null for the viewer, a hidden or a former member. */
export function getContributorName(
  item: TripItem,
  members: readonly TripMember[],
  viewerId: string,
): string | null {
  if (item.addedBy === viewerId) return null;
  return members.find(({ userId }) => userId === item.addedBy)?.user?.displayName ?? null;
}

function describeRecommendation({ source, recommendedBy, note }: TripItem): string | null {
  const pastedRecommendations =
    recommendedBy === null ? [] : [{ name: recommendedBy, userId: null, text: note }];
  const [first, ...others] = source?.recommendations ?? pastedRecommendations;
  if (!first) return null;

  // A name typed by hand, such as "Aunt Rosa", is kept whole.
  const name = first.userId === null ? first.name : getFirstName(first.name);
  const names = others.length === 0 ? name : `${name} +${others.length}`;
  if (first.text !== '') return `${names}: “${normalizeLine(first.text)}”`;
  return source?.budgetBand
    ? `From ${names} · ${budgetLabels[source.budgetBand]}`
    : `From ${names}`;
}

function describeKind(item: TripItem): string {
  if (item.url !== null) return formatLinkHost(item.url);
  if (item.category !== null) return categoryLabels[item.category];
  return isPlainNote(item) ? 'Note' : 'Place';
}

/** The second line of an item's row: who recommended it, or else its note or what it is. */
export function summarizeItem(item: TripItem, contributorName: string | null): string {
  const recommendation = describeRecommendation(item);
  if (recommendation !== null) return recommendation;
  const hasOwnNote = item.note !== '' && item.note !== item.title;
  const summary = hasOwnNote ? normalizeLine(item.note) : describeKind(item);
  return contributorName === null
    ? summary
    : `${summary} · added by ${getFirstName(contributorName)}`;
}
