import { createPageSchema, createQueryParameter, pageQuerySchema } from '../page';
import { postSchema, postTypeSchema } from '../post';
import { personSchema, profileSchema, userSummarySchema } from '../user';
import { idParamsSchema, type Endpoint } from './endpoint';

const peoplePageSchema = createPageSchema(personSchema);

export const peopleEndpoints = {
  getUser: {
    method: 'GET',
    path: '/users/:id',
    summary: 'Read a profile',
    access: 'account',
    params: idParamsSchema,
    response: profileSchema,
  },
  listUserPosts: {
    method: 'GET',
    path: '/users/:id/posts',
    summary: 'List a user’s posts; one’s own include drafts and private posts',
    access: 'account',
    params: idParamsSchema,
    query: pageQuerySchema.extend({ type: createQueryParameter(postTypeSchema) }),
    response: createPageSchema(postSchema),
  },
  listFollowers: {
    method: 'GET',
    path: '/users/:id/followers',
    summary: 'List a user’s followers',
    access: 'account',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: peoplePageSchema,
  },
  listFollowing: {
    method: 'GET',
    path: '/users/:id/following',
    summary: 'List the people a user follows',
    access: 'account',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: peoplePageSchema,
  },
  followUser: {
    method: 'PUT',
    path: '/users/:id/follow',
    summary: 'Follow a user',
    access: 'profile',
    params: idParamsSchema,
  },
  unfollowUser: {
    method: 'DELETE',
    path: '/users/:id/follow',
    summary: 'Stop following a user',
    access: 'profile',
    params: idParamsSchema,
  },
  blockUser: {
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Block a user',
    access: 'profile',
    params: idParamsSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/users/:id/block',
    summary: 'Unblock a user',
    access: 'profile',
    params: idParamsSchema,
  },
  listBlockedUsers: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'List the people one has blocked',
    access: 'account',
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
  },
  listSuggestedPeople: {
    method: 'GET',
    path: '/me/suggestions',
    summary: 'Suggest travellers to follow, each with a reason',
    access: 'account',
    response: peoplePageSchema,
  },
} as const satisfies Record<string, Endpoint>;
