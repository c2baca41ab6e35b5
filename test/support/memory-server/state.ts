import { randomBytes, randomUUID } from 'node:crypto';

import type { Answer } from '@wayword/contract/answer';
import type { ErrorCode, FieldErrors } from '@wayword/contract/error';
import type { RealtimeEvent } from '@wayword/contract/event';
import type { MergeableItem } from '@wayword/contract/item-merge';
import { countLimits } from '@wayword/contract/limits';
import type { Notification, NotificationType } from '@wayword/contract/notification';
import type { Photo } from '@wayword/contract/photo';
import { pointAmounts, type PointEntry, type PointReason } from '@wayword/contract/points';
import type { PostDetail } from '@wayword/contract/post';
import type { TripSummary } from '@wayword/contract/trip';
import type { TripItem } from '@wayword/contract/trip-item';
import type { Account, UserSummary } from '@wayword/contract/user';

import type { OperationId } from '../api-client';
import { createRealtimeEmitter } from './realtime-emitter';

export const MEMORY_SERVER_URL = 'http://wayword.test';

export type StoredUser = Omit<
  Account,
  'points' | 'followerCount' | 'followingCount' | 'profileComplete'
>;
export type StoredItem = TripItem & MergeableItem & { isRemoved: boolean };
export type StoredTrip = TripSummary & {
  inviteToken: string;
  memberIds: Set<string>;
  invitedUserIds: Set<string>;
  items: Map<string, StoredItem>;
};
export type StoredSession = {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** Still valid until the current tokens are first used. */
  previousRefreshToken?: string;
  retiredRefreshTokens: string[];
  isAccessExpired: boolean;
};

export type ServerState = ReturnType<typeof createServerState>;
export type HandlerInput = {
  state: ServerState;
  userId: string;
  params: any;
  query: any;
  body: any;
};
export type Handlers = Partial<Record<OperationId, (input: HandlerInput) => unknown>>;

/** Becomes the error reply with `code`. */
export class RequestError extends Error {
  code: ErrorCode;
  fields?: FieldErrors;

  constructor(code: ErrorCode, message = 'The server refused that.', fields?: FieldErrors) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export function createServerState(getTime: () => number) {
  const sessions = new Set<StoredSession>();

  function authenticate(accessToken: string | undefined) {
    const session = [...sessions].find((entry) => entry.accessToken === accessToken);
    if (!session || session.isAccessExpired) return undefined;
    session.previousRefreshToken = undefined;
    return session.userId;
  }

  return {
    getInstant: () => new Date(getTime()).toISOString(),
    authenticate,
    realtime: createRealtimeEmitter(authenticate),
    sessions,
    codesByEmail: new Map<string, string>(),
    users: new Map<string, StoredUser>(),
    /** Pairs written as `followerId followeeId`. */
    follows: new Set<string>(),
    /** Pairs written as `blockerId blockedId`. */
    blocks: new Set<string>(),
    photos: new Map<string, Photo>(),
    posts: new Map<string, PostDetail>(),
    answers: new Map<string, Answer>(),
    trips: new Map<string, StoredTrip>(),
    revisionIds: new Set<string>(),
    deletedIds: new Set<string>(),
    pointEntries: [] as (PointEntry & { userId: string })[],
    notifications: [] as (Notification & { userId: string })[],
    reports: [] as object[],
  };
}

export function generateToken() {
  return randomBytes(11).toString('hex');
}

export function buildPage<Item>(items: Item[], cursor?: string) {
  const start = Number(cursor ?? 0);
  const end = start + countLimits.pageItems;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

export function getUserSummary(state: ServerState, userId: string): UserSummary {
  const { id, handle, displayName, avatarUrl } = state.users.get(userId)!;
  return { id, handle: handle!, displayName: displayName!, avatarUrl };
}

export function isBlockedPair({ blocks }: ServerState, firstId: string, secondId: string) {
  return blocks.has(`${firstId} ${secondId}`) || blocks.has(`${secondId} ${firstId}`);
}

export function sumPoints(entries: PointEntry[]) {
  return entries.reduce((sum, entry) => sum + entry.amount, 0);
}

/** Adds the entry, if any, after which the user holds (or does not hold) the points for `refId`. */
export function setPointsHeld(
  state: ServerState,
  userId: string,
  reason: PointReason,
  refId: string,
  isHeld = true,
) {
  const entries = state.pointEntries.filter(
    (entry) => entry.userId === userId && entry.reason === reason && entry.refId === refId,
  );
  const amount = (isHeld ? pointAmounts[reason] : 0) - sumPoints(entries);
  if (amount === 0) return;
  const entry = { id: randomUUID(), userId, reason, refId, amount, subject: null };
  state.pointEntries.unshift({ ...entry, createdAt: state.getInstant() });
}

export function notifyUser(
  state: ServerState,
  userId: string,
  event: Extract<RealtimeEvent, { type: NotificationType }>,
  fields: Partial<Notification>,
) {
  state.notifications.unshift({
    id: randomUUID(),
    userId,
    type: event.type,
    actor: null,
    actorName: fields.actor?.displayName ?? '',
    postId: 'postId' in event ? event.postId : null,
    tripId: 'tripId' in event ? event.tripId : null,
    subjectName: null,
    invitationPending: false,
    read: false,
    createdAt: state.getInstant(),
    ...fields,
  });
  state.realtime.emit([userId], event);
}
