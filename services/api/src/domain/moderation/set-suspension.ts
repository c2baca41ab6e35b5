import { updateSuspension } from '../../postgres/moderation/moderation';
import { resolveReports } from '../../postgres/moderation/reports';
import { indexAccount } from '../../postgres/search/indexing';
import { endAllSessions } from '../auth/sign-out';
import type { Context } from '../context';
import { DomainError } from '../domain-error';

/** A suspended account has no session and is hidden from everyone. None of its data is deleted. */
export function setSuspension(
  context: Context,
  handle: string,
  isSuspended: boolean,
): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const account = await updateSuspension(transaction, handle, isSuspended);
    if (!account) throw new DomainError('not_found', `No account has the handle @${handle}.`);
    if (isSuspended) {
      await endAllSessions(context, transaction, account.userId);
      await resolveReports(transaction, 'user', account.userId);
    }
    await indexAccount(transaction, account.userId);
  });
}
