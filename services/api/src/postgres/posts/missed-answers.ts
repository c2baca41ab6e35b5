import { FORMER_TRAVELLER_NAME } from '@wayword/contract/answer';

import type { MissedAnswer } from '../../mail/missed-answers-mail';
import type { Queryable } from '../database';
import { buildUserHiddenSql } from '../visibility';

/** Resolves to undefined unless the user has an address, is subscribed and is not suspended. */
export function findAnswerMailRecipient(
  database: Queryable,
  userId: string,
): Promise<{ email: string; unsubscribeToken: string } | undefined> {
  return database.queryOne(
    `SELECT email, unsubscribe_token AS "unsubscribeToken" FROM users
     WHERE id = $1 AND email IS NOT NULL AND email_on_answers AND suspended_at IS NULL`,
    [userId],
  );
}

/** Lists the answers that the user has neither seen nor been e-mailed about, oldest first. */
export function listMissedAnswers(database: Queryable, userId: string): Promise<MissedAnswer[]> {
  return database.query(
    `SELECT answer.id, post.id AS "askId", post.city AS destination,
       coalesce(author.display_name, answer.guest_name, $2) AS "responderName",
       ARRAY(SELECT place_name FROM answer_tips WHERE answer_id = answer.id ORDER BY position)
         AS "placeNames"
     FROM notifications notification
     JOIN answers answer ON answer.id = notification.answer_id
     JOIN posts post ON post.id = answer.ask_id
     LEFT JOIN users author ON author.id = answer.author_id
     WHERE notification.user_id = $1 AND notification.read_at IS NULL
       AND notification.emailed_at IS NULL AND NOT ${buildUserHiddenSql('answer.author_id', '$1')}
     ORDER BY answer.created_at, answer.id`,
    [userId, FORMER_TRAVELLER_NAME],
  );
}

export async function markAnswersEmailed(database: Queryable, answerIds: string[]): Promise<void> {
  await database.execute(
    'UPDATE notifications SET emailed_at = now() WHERE answer_id = ANY ($1::uuid[])',
    [answerIds],
  );
}

export function findAnswerMailSetting(
  database: Queryable,
  unsubscribeToken: string,
): Promise<{ isSubscribed: boolean } | undefined> {
  return database.queryOne(
    'SELECT email_on_answers AS "isSubscribed" FROM users WHERE unsubscribe_token = $1',
    [unsubscribeToken],
  );
}

export async function disableAnswerMail(
  database: Queryable,
  unsubscribeToken: string,
): Promise<void> {
  await database.execute('UPDATE users SET email_on_answers = false WHERE unsubscribe_token = $1', [
    unsubscribeToken,
  ]);
}
