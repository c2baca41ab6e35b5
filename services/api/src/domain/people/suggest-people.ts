import type { Page } from '@wayword/contract/page';
import type { Person } from '@wayword/contract/user';

import { readInterests } from '../../postgres/feed/interests';
import { readSuggestions, type SuggestionRow } from '../../postgres/people/suggestions';
import type { Context } from '../context';
import { parseDestination } from '../search/parse-place';
import { describeTips, mapPerson } from './person';

function describeSuggestion({ source, friendName, tips }: SuggestionRow): string {
  if (friendName !== null) return `Followed by ${friendName}`;
  if (source === 'follower') return 'Follows you';
  if (tips) return describeTips(tips);
  return source === 'active' ? 'Active on Wayword' : 'Followed by other travellers';
}

/** Every suggestion has a reason, and uses only data that is visible to the viewer. */
export async function suggestPeople(
  { database, settings }: Context,
  viewerId: string,
): Promise<Page<Person>> {
  const { trips } = await readInterests(database, viewerId);
  const places = trips.map((trip) => parseDestination(trip.destination, trip.country));
  const rows = await readSuggestions(database, viewerId, places);
  return {
    items: rows.map((row) => mapPerson(settings.publicUrl, row, describeSuggestion(row))),
    nextCursor: null,
  };
}
