import { getAccount } from './account-handlers';
import {
  buildPage,
  getUserSummary,
  isBlockedPair,
  notifyUser,
  RequestError,
  setPointsHeld,
  type HandlerInput,
  type Handlers,
  type StoredUser,
} from './state';

export function listPeople(
  { state, userId }: HandlerInput,
  isListed: (user: StoredUser) => boolean,
) {
  return [...state.users.values()]
    .filter((user) => user.handle && !isBlockedPair(state, userId, user.id) && isListed(user))
    .map((user) => ({
      ...user,
      isFollowing: state.follows.has(`${userId} ${user.id}`),
      reason: null,
    }));
}

function requirePerson(input: HandlerInput) {
  const [person] = listPeople(input, ({ id }) => id === input.params.id);
  if (!person) throw new RequestError('not_found');
  return person;
}

export const peopleHandlers: Handlers = {
  getUser: (input) => ({ ...requirePerson(input), ...getAccount(input.state, input.params.id) }),
  listFollowers(input) {
    const { state, params, query } = input;
    const people = listPeople(input, ({ id }) => state.follows.has(`${id} ${params.id}`));
    return buildPage(people, query.cursor);
  },
  listFollowing(input) {
    const { state, params, query } = input;
    const people = listPeople(input, ({ id }) => state.follows.has(`${params.id} ${id}`));
    return buildPage(people, query.cursor);
  },
  listSuggestedPeople(input) {
    const people = listPeople(input, ({ id }) => id !== input.userId);
    return buildPage(people.filter((person) => !person.isFollowing));
  },
  followUser(input) {
    const { state, userId } = input;
    const { id, isFollowing } = requirePerson(input);
    if (id === userId) throw new RequestError('invalid_request');
    if (isFollowing) return;
    state.follows.add(`${userId} ${id}`);
    setPointsHeld(state, id, 'follower_gained', userId);
    notifyUser(
      state,
      id,
      { type: 'follower.added', userId },
      { actor: getUserSummary(state, userId) },
    );
  },
  unfollowUser: ({ state, userId, params }) => state.follows.delete(`${userId} ${params.id}`),
  blockUser({ state, userId, params }) {
    state.blocks.add(`${userId} ${params.id}`);
    state.follows.delete(`${userId} ${params.id}`);
    state.follows.delete(`${params.id} ${userId}`);
  },
  unblockUser: ({ state, userId, params }) => state.blocks.delete(`${userId} ${params.id}`),
  listBlockedUsers({ state, userId, query }) {
    const users = [...state.users.values()].filter(({ id }) => state.blocks.has(`${userId} ${id}`));
    return buildPage(users, query.cursor);
  },
};
