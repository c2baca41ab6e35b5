import { peopleEndpoints } from '@wayword/contract/endpoints/people';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../domain/context';
import { blockUser } from '../../domain/people/block-user';
import { followUser, unfollowUser } from '../../domain/people/follow-user';
import { getProfile } from '../../domain/people/get-profile';
import { listBlockedUsers, listFollows } from '../../domain/people/list-people';
import { listUserPosts } from '../../domain/people/list-user-posts';
import { suggestPeople } from '../../domain/people/suggest-people';
import { deleteBlock } from '../../postgres/people/blocks';
import { addRoute } from '../add-route';

export function addPeopleRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, peopleEndpoints.getUser, ({ userId, params }) =>
    getProfile(context, userId, params.id),
  );

  addRoute(app, peopleEndpoints.listUserPosts, ({ userId, params, query }) =>
    listUserPosts(context, userId, params.id, query),
  );

  addRoute(app, peopleEndpoints.listFollowers, ({ userId, params, query }) =>
    listFollows(context, userId, params.id, 'followers', query.cursor),
  );

  addRoute(app, peopleEndpoints.listFollowing, ({ userId, params, query }) =>
    listFollows(context, userId, params.id, 'following', query.cursor),
  );

  addRoute(app, peopleEndpoints.followUser, ({ userId, params }) =>
    followUser(context, userId, params.id),
  );

  addRoute(app, peopleEndpoints.unfollowUser, ({ userId, params }) =>
    unfollowUser(context, userId, params.id),
  );

  addRoute(app, peopleEndpoints.blockUser, ({ userId, params }) =>
    blockUser(context, userId, params.id),
  );

  addRoute(app, peopleEndpoints.unblockUser, ({ userId, params }) =>
    deleteBlock(context.database, userId, params.id),
  );

  addRoute(app, peopleEndpoints.listBlockedUsers, ({ userId, query }) =>
    listBlockedUsers(context, userId, query.cursor),
  );

  addRoute(app, peopleEndpoints.listSuggestedPeople, ({ userId }) =>
    suggestPeople(context, userId),
  );
}
