import * as z from 'zod';

import { countryCodeSchema } from '../country';
import {
  citySchema,
  feedQuerySchema,
  placeQuerySchema,
  searchPageSchema,
  searchQuerySchema,
  searchTextSchema,
} from '../discovery';
import { createPageSchema, createQueryParameter } from '../page';
import { postSchema } from '../post';
import type { Endpoint } from './endpoint';

export const discoveryEndpoints = {
  getFeed: {
    method: 'GET',
    path: '/feed',
    summary: 'Read the Following or Discover feed',
    access: 'account',
    query: feedQuerySchema,
    response: createPageSchema(postSchema),
  },
  listFollowedCityTips: {
    method: 'GET',
    path: '/feed/city-tips',
    summary: 'List the newest tips that followed people posted for a destination',
    access: 'account',
    query: z.object({ city: placeQuerySchema, country: createQueryParameter(countryCodeSchema) }),
    response: createPageSchema(postSchema),
  },
  search: {
    method: 'GET',
    path: '/search',
    summary: 'Search posts and people',
    access: 'account',
    query: searchQuerySchema,
    response: searchPageSchema,
  },
  listCities: {
    method: 'GET',
    path: '/cities',
    summary: 'Suggest cities by prefix, the most used first',
    access: 'account',
    query: z.object({ q: createQueryParameter(searchTextSchema) }),
    response: createPageSchema(citySchema),
  },
} as const satisfies Record<string, Endpoint>;
