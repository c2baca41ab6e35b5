import { randomInt, randomUUID } from 'node:crypto';

import {
  buildPage,
  generateToken,
  MEMORY_SERVER_URL,
  RequestError,
  sumPoints,
  type Handlers,
  type ServerState,
  type StoredSession,
} from './state';

export function getAccount(state: ServerState, userId: string) {
  const user = state.users.get(userId)!;
  return {
    ...user,
    points: sumPoints(state.pointEntries.filter((entry) => entry.userId === userId)),
    followerCount: [...state.follows].filter((pair) => pair.endsWith(userId)).length,
    followingCount: [...state.follows].filter((pair) => pair.startsWith(userId)).length,
    profileComplete: user.handle !== null && user.displayName !== null,
  };
}

function findOrCreateUserId(state: ServerState, email: string) {
  const existingUser = [...state.users.values()].find((user) => user.email === email);
  if (existingUser) return existingUser.id;
  const id = randomUUID();
  const profile = { handle: null, displayName: null, avatarUrl: null, bio: '', homeCity: null };
  state.users.set(id, {
    id,
    email,
    ...profile,
    emailOnAnswers: true,
    createdAt: state.getInstant(),
  });
  return id;
}

export function startSession(state: ServerState, email: string) {
  const userId = findOrCreateUserId(state, email);
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  state.sessions.add({ userId, ...tokens, retiredRefreshTokens: [], isAccessExpired: false });
  return { ...tokens, user: getAccount(state, userId) };
}

function endSessions(state: ServerState, isEnded: (session: StoredSession) => boolean) {
  const endedSessions = [...state.sessions].filter(isEnded);
  for (const session of endedSessions) state.sessions.delete(session);
  if (endedSessions.length > 0) state.realtime.closeAll();
}

export const accountHandlers: Handlers = {
  checkHealth: () => ({ status: 'ok' }),
  getConfig: () => ({
    publicUrl: MEMORY_SERVER_URL,
    providers: [],
    mapTileUrl: null,
    mapAttribution: null,
    contactEmail: 'hello@wayword.test',
  }),
  requestCode({ state, body }) {
    state.codesByEmail.set(body.email, String(randomInt(1_000_000)).padStart(6, '0'));
  },
  verifyCode({ state, body }) {
    if (state.codesByEmail.get(body.email) !== body.code) {
      const message = 'That code is wrong or has expired.';
      throw new RequestError('invalid_code', message, { code: message });
    }
    state.codesByEmail.delete(body.email);
    return startSession(state, body.email);
  },
  refreshTokens({ state, body: { refreshToken } }) {
    const session = [...state.sessions].find(
      (entry) => entry.refreshToken === refreshToken || entry.previousRefreshToken === refreshToken,
    );
    if (!session) {
      endSessions(state, (entry) => entry.retiredRefreshTokens.includes(refreshToken));
      throw new RequestError('unauthenticated');
    }
    const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
    session.retiredRefreshTokens.push(refreshToken);
    Object.assign(session, tokens, { previousRefreshToken: refreshToken, isAccessExpired: false });
    return tokens;
  },
  signOut: ({ state, body }) =>
    endSessions(state, (session) => session.refreshToken === body.refreshToken),
  signOutEverywhere: ({ state, userId }) =>
    endSessions(state, (session) => session.userId === userId),

  getAccount: ({ state, userId }) => getAccount(state, userId),
  updateAccount({ state, userId, body: { avatarPhotoId, ...changes } }) {
    const otherUsers = [...state.users.values()].filter(({ id }) => id !== userId);
    if (otherUsers.some(({ handle }) => handle === changes.handle)) {
      const message = 'That handle is taken.';
      throw new RequestError('handle_taken', message, { handle: message });
    }
    const user = Object.assign(state.users.get(userId)!, changes);
    if (avatarPhotoId !== undefined)
      user.avatarUrl = state.photos.get(avatarPhotoId)?.cardUrl ?? null;
    return getAccount(state, userId);
  },
  deleteAccount({ state, userId }) {
    endSessions(state, (session) => session.userId === userId);
    for (const pair of state.follows) if (pair.includes(userId)) state.follows.delete(pair);
    for (const [id, post] of state.posts) if (post.authorId === userId) state.posts.delete(id);
    for (const [id, trip] of state.trips) {
      if (trip.ownerId === userId) state.trips.delete(id);
      else trip.memberIds.delete(userId);
    }
    state.users.delete(userId);
  },
  listPoints({ state, userId, query }) {
    const entries = state.pointEntries.filter((entry) => entry.userId === userId);
    return { ...buildPage(entries, query.cursor), balance: sumPoints(entries) };
  },
  listNotifications({ state, userId, query }) {
    const isInvited = (tripId: string) =>
      state.trips.get(tripId)?.invitedUserIds.has(userId) ?? false;
    const notifications = state.notifications
      .filter((entry) => entry.userId === userId)
      .map((entry) => ({
        ...entry,
        invitationPending: entry.type === 'trip.invited' && isInvited(entry.tripId!),
      }));
    const unreadCount = notifications.filter(({ read }) => !read).length;
    return { ...buildPage(notifications, query.cursor), unreadCount };
  },
  markNotificationsRead({ state, userId, body: { upTo, postId, tripId } }) {
    for (const notification of state.notifications) {
      notification.read ||=
        notification.userId === userId &&
        (!upTo || notification.createdAt <= upTo) &&
        (!postId || notification.postId === postId) &&
        (!tripId || notification.tripId === tripId);
    }
  },
  createReport({ state, body }) {
    state.reports.push(body);
    return { id: body.id };
  },
};
