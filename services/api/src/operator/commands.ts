import { inspect } from 'node:util';

import { idSchema } from '@wayword/contract/fields';
import { handleSchema } from '@wayword/contract/user';
import type { ZodType } from 'zod';

import type { Context } from '../domain/context';
import { DomainError } from '../domain/domain-error';
import { setSuspension } from '../domain/moderation/set-suspension';
import { takeDownAnswer, takeDownPost } from '../domain/moderation/take-down';
import { dismissReport, listOpenReports, type OpenReport } from '../postgres/moderation/reports';

const USAGE = `Usage: npm run operator -- <command>

  reports                       List the open reports, oldest first
  dismiss <report-id>           Close a report without acting on it
  take-down-post <post-id>      Delete a post for good
  take-down-answer <answer-id>  Delete an answer for good
  suspend <handle>              Sign an account out, hide it and refuse its sign-ins
  unsuspend <handle>            Lift a suspension`;

/** Escapes control characters, so that a user's text cannot send commands to the terminal. */
function quoteText(text: string): string {
  return inspect(text, { breakLength: Infinity, maxStringLength: 2_500 });
}

function formatReport(report: OpenReport, publicUrl: string): string {
  const { subjectType, subjectId, authorHandle, subjectText, details } = report;
  const lines = [
    `Report ${report.id}: ${report.reason}, from @${report.reporterHandle} at ${report.createdAt}`,
    details && `  Details: ${quoteText(details)}`,
    `  Subject: ${subjectType} ${subjectId}${authorHandle ? ` (@${authorHandle})` : ''}`,
    subjectType === 'post' && `  Page:    ${publicUrl}/p/${subjectId}`,
    `  Content: ${subjectText ? quoteText(subjectText) : 'already deleted'}`,
  ];
  return lines.filter(Boolean).join('\n');
}

function parseArgument(schema: ZodType<string>, values: string[]): string {
  if (values.length !== 1) throw new DomainError('invalid_request', USAGE);
  const { data, error } = schema.safeParse(values[0]);
  if (error) throw new DomainError('invalid_request', `${values[0]}: ${error.issues[0]?.message}`);
  return data;
}

/** Runs one command line and returns its output. Throws `DomainError` if it is refused. */
export async function runCommand(context: Context, [name, ...values]: string[]): Promise<string> {
  switch (name) {
    case 'reports': {
      const reports = await listOpenReports(context.database);
      const blocks = reports.map((report) => formatReport(report, context.settings.publicUrl));
      return blocks.join('\n\n') || 'No open reports.';
    }
    case 'dismiss': {
      const reportId = parseArgument(idSchema, values);
      if (await dismissReport(context.database, reportId)) return 'Report dismissed.';
      throw new DomainError('not_found', `No open report has the id ${reportId}.`);
    }
    case 'take-down-post':
      await takeDownPost(context, parseArgument(idSchema, values));
      return 'Post deleted.';
    case 'take-down-answer':
      await takeDownAnswer(context, parseArgument(idSchema, values));
      return 'Answer deleted.';
    case 'suspend':
      await setSuspension(context, parseArgument(handleSchema, values), true);
      return 'Account suspended.';
    case 'unsuspend':
      await setSuspension(context, parseArgument(handleSchema, values), false);
      return 'Suspension lifted.';
    default:
      throw new DomainError('invalid_request', USAGE);
  }
}
