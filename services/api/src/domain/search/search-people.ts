import { handleSchema, type Person } from '@wayword/contract/user';

import type { Queryable } from '../../postgres/database';
import { isUnspaced, splitBigrams, splitQueryWords } from '../../postgres/search/lexemes';
import {
  findPeopleByName,
  findPlaceAuthors,
  type FoundPersonRow,
} from '../../postgres/search/people';
import type { Place } from '../../postgres/search/place';
import type { Context } from '../context';
import { describeTips, mapPerson } from '../people/person';

async function findPeople(
  database: Queryable,
  viewerId: string,
  text: string,
  place: Place | undefined,
): Promise<FoundPersonRow[]> {
  if (text === '') return place ? findPlaceAuthors(database, viewerId, place) : [];
  const prefixes = splitQueryWords(text).flatMap((word) =>
    isUnspaced(word) ? splitBigrams(word) : word,
  );
  if (prefixes.length === 0) return [];
  return findPeopleByName(database, viewerId, {
    handle: handleSchema.safeParse(text).data,
    prefixes,
    cityKey: place?.cityKey ?? null,
  });
}

/** Finds people by name or handle. Without `text`, it lists those who know `place` best. */
export async function searchPeople(
  { database, settings }: Context,
  viewerId: string,
  text: string,
  place: Place | undefined,
): Promise<Person[]> {
  const rows = await findPeople(database, viewerId, text, place);
  return rows.map((row) => mapPerson(settings.publicUrl, row, row.tips && describeTips(row.tips)));
}
