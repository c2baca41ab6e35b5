import type { NewReport } from '@wayword/contract/report';

import { insertReport, isOwnReport, isSubjectVisible } from '../../postgres/moderation/reports';
import type { Context } from '../context';
import { createIdConflictError, DomainError } from '../domain-error';
import { consumeRateLimit } from '../rate-limit';
import { rateLimits } from '../rate-limit-table';

/** A user can report only what they may see, so a report reveals nothing about hidden content. */
export function createReport(context: Context, userId: string, report: NewReport): Promise<void> {
  return context.database.transaction(async (transaction) => {
    if (!(await insertReport(transaction, userId, report))) {
      if (await isOwnReport(transaction, userId, report.id)) return;
      throw createIdConflictError();
    }
    if (!(await isSubjectVisible(transaction, userId, report))) {
      throw new DomainError('not_found', 'That’s no longer there, so there’s nothing to report.');
    }
    await consumeRateLimit(transaction, rateLimits.reportsPerUser, userId);
  });
}
