import * as z from 'zod';

/** Events are hints: they name what changed, and the app fetches it. */
export const realtimeEventSchema = z.discriminatedUnion('type', [
  // Sent after authentication, and again whenever the server may have missed events.
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('answer.created'), postId: z.string(), answerId: z.string() }),
  z.object({ type: z.literal('follower.added'), userId: z.string() }),
  z.object({ type: z.literal('trip.invited'), tripId: z.string() }),
  z.object({
    type: z.literal('trip.item.changed'),
    tripId: z.string(),
    // Null when several items changed.
    itemId: z.string().nullable(),
    // Null when the server made the change.
    actorId: z.string().nullable(),
  }),
  // The trip's own fields or its members changed.
  z.object({ type: z.literal('trip.changed'), tripId: z.string() }),
  // The trip was deleted, or the recipient is no longer a member.
  z.object({ type: z.literal('trip.removed'), tripId: z.string() }),
]);
export type RealtimeEvent = z.infer<typeof realtimeEventSchema>;

/** The WebSocket status codes with which the server closes /events. */
export const socketCloseCodes = {
  /** The access token is missing or invalid, or its session has ended. */
  unauthenticated: 4401,
  limitExceeded: 4429,
  unavailable: 1013,
} as const;
