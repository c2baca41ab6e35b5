import { buildMissedAnswersMail } from '../../mail/missed-answers-mail';
import type { Queryable } from '../../postgres/database';
import { enqueueJob } from '../../postgres/job-queue';
import { acquireAdvisoryLock } from '../../postgres/locks';
import {
  findAnswerMailRecipient,
  listMissedAnswers,
  markAnswersEmailed,
} from '../../postgres/posts/missed-answers';
import type { Context, Job } from '../context';

const MAIL_DELAY_MS = 10 * 60_000;

interface AnswerReference {
  askerId: string;
  answerId: string;
}

/** If the answer is still unseen, one e-mail covers it and all of the asker's other unseen ones. */
function mailMissedAnswers(
  { database, mailer, settings }: Context,
  { askerId, answerId }: AnswerReference,
): Promise<void> {
  return database.transaction(async (transaction) => {
    // A row lock would block the asker's requests for as long as the SMTP call takes.
    await acquireAdvisoryLock(transaction, `mail:${askerId}`);
    const recipient = await findAnswerMailRecipient(transaction, askerId);
    if (!recipient) return;
    const answers = await listMissedAnswers(transaction, askerId);
    const answerIds = answers.map((answer) => answer.id);
    if (!answerIds.includes(answerId)) return;

    await mailer.send(buildMissedAnswersMail(settings.publicUrl, recipient, answers));
    await markAnswersEmailed(transaction, answerIds);
  });
}

export const mailMissedAnswersJob: Job<AnswerReference> = {
  name: 'mail-missed-answers',
  run: mailMissedAnswers,
};

export function scheduleMissedAnswersMail(
  transaction: Queryable,
  answer: AnswerReference,
): Promise<void> {
  return enqueueJob(transaction, mailMissedAnswersJob, answer, { delayMs: MAIL_DELAY_MS });
}
