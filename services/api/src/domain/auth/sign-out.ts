import { deleteSession, deleteUserSessions, lockRefreshToken } from '../../postgres/auth/sessions';
import type { Queryable } from '../../postgres/database';
import type { Context } from '../context';
import { hashToken } from '../token';

/** The session's tokens and sockets stop working in every process when `transaction` commits. */
export async function endSession(
  context: Context,
  transaction: Queryable,
  { userId, sessionId }: { userId: string; sessionId: string },
): Promise<void> {
  await deleteSession(transaction, sessionId);
  context.events.closeSockets(transaction, userId, sessionId);
}

export async function endAllSessions(
  context: Context,
  transaction: Queryable,
  userId: string,
): Promise<void> {
  await deleteUserSessions(transaction, userId);
  context.events.closeSockets(transaction, userId);
}

/** Succeeds for an unknown `refreshToken` too, so that repeating a sign-out is harmless. */
export async function signOut(context: Context, refreshToken: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const presented = await lockRefreshToken(transaction, hashToken(refreshToken));
    if (presented) await endSession(context, transaction, presented);
  });
}
