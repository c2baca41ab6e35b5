import { discoveryEndpoints } from '@wayword/contract/endpoints/discovery';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../domain/context';
import { getDiscoverFeed } from '../../domain/feed/discover-feed';
import { getFollowingFeed, listFollowedCityTips } from '../../domain/feed/following-feed';
import { searchPostsAndPeople } from '../../domain/search/search-posts-and-people';
import { suggestCities } from '../../domain/search/suggest-cities';
import { addRoute } from '../add-route';

export function addDiscoveryRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, discoveryEndpoints.getFeed, ({ userId, query }) =>
    query.tab === 'following'
      ? getFollowingFeed(context, userId, query)
      : getDiscoverFeed(context, userId, query),
  );

  addRoute(app, discoveryEndpoints.listFollowedCityTips, ({ userId, query }) =>
    listFollowedCityTips(context, userId, query),
  );

  addRoute(app, discoveryEndpoints.search, ({ userId, query }) =>
    searchPostsAndPeople(context, userId, query),
  );

  addRoute(app, discoveryEndpoints.listCities, ({ userId, query }) =>
    suggestCities(context, userId, query.q),
  );
}
