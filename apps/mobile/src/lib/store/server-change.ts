import type { Answer } from '@wayword/contract/answer';
import type { PostDetail } from '@wayword/contract/post';
import type { Trip } from '@wayword/contract/trip';
import type { TripItem } from '@wayword/contract/trip-item';
import type { UserSummary } from '@wayword/contract/user';

/** The state of one post, answer or relationship after the user's own write. Null is deleted. */
export type SocialChange =
  | { kind: 'post'; id: string; post: PostDetail | null }
  | { kind: 'answer'; id: string; answer: Answer | null }
  | { kind: 'follow'; id: string; user: UserSummary; isFollowing: boolean }
  | { kind: 'block'; id: string; isBlocked: boolean };

export type TripChange =
  | { kind: 'trip'; tripId: string; trip: Trip | null }
  | { kind: 'items'; tripId: string; items: TripItem[]; removedItemIds: string[] };

/** What the server's reply to a write says about its state. */
export type ServerChange = TripChange | SocialChange;

/** `sequence` increases with each confirmation on this device. */
export type Confirmation<Change = ServerChange> = { sequence: number; change: Change };
