import multipart from '@fastify/multipart';
import { idSchema } from '@wayword/contract/fields';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Context } from '../domain/context';
import { DomainError } from '../domain/domain-error';
import { disableAnswerMail, findAnswerMailSetting } from '../postgres/posts/missed-answers';
import { sendPage } from './send-page';

type UnsubscribeRoute = { Params: { token: string } };

function createUnknownTokenError(): DomainError {
  return new DomainError('not_found', 'You can also turn e-mails off in the app’s Settings.');
}

function parseToken(text: string): string {
  const token = idSchema.safeParse(text).data;
  if (!token) throw createUnknownTokenError();
  return token;
}

/** Mail scanners open links, so GET only asks. POST unsubscribes at once, as RFC 8058 requires. */
export async function addUnsubscribePage(app: FastifyInstance, context: Context): Promise<void> {
  // A mail provider may send its POST as multipart/form-data.
  await app.register(multipart);

  async function sendSetting(reply: FastifyReply, token: string): Promise<FastifyReply> {
    const setting = await findAnswerMailSetting(context.database, token);
    if (!setting) throw createUnknownTokenError();
    return sendPage(reply, 'unsubscribe', setting);
  }

  app.get<UnsubscribeRoute>('/unsubscribe/:token', ({ params }, reply) =>
    sendSetting(reply, parseToken(params.token)),
  );

  app.post<UnsubscribeRoute>('/unsubscribe/:token', async ({ params }, reply) => {
    const token = parseToken(params.token);
    await disableAnswerMail(context.database, token);
    return sendSetting(reply, token);
  });
}
