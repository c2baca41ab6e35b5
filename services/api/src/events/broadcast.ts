import type { RealtimeEvent } from '@wayword/contract/event';

/** A message from one server process to all of them, itself included. */
export type Broadcast =
  | { kind: 'event'; userIds: string[]; event: RealtimeEvent }
  /** Without `sessionId`, every session of the user has ended. */
  | { kind: 'sessionEnded'; userId: string; sessionId?: string };
