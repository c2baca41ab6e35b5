import type { City } from '@wayword/contract/discovery';
import type { Page } from '@wayword/contract/page';
import { createNameKey } from '@wayword/contract/text-folding';

import { findCitiesByPrefix } from '../../postgres/search/cities';
import type { Context } from '../context';

/** Suggests only cities in which the viewer can see a public post, the most used first. */
export async function suggestCities(
  context: Context,
  viewerId: string,
  text = '',
): Promise<Page<City>> {
  const [name = ''] = text.split(',');
  const rows = await findCitiesByPrefix(context.database, viewerId, createNameKey(name));
  return {
    items: rows.map(({ city, country, postCount }) => ({ city, country, postCount })),
    nextCursor: null,
  };
}
