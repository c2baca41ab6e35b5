import { countLimits } from '@wayword/contract/limits';
import type { Post } from '@wayword/contract/post';
import { getFirstName } from '@wayword/contract/user';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { answerByLink } from '../domain/answer/answer-by-link';
import { getAskByToken } from '../domain/answer/get-ask';
import type { Context } from '../domain/context';
import type { DomainError } from '../domain/domain-error';
import { setErrorStatus, translateError } from '../http/error-handler';
import {
  emptyAnswerForm,
  emptyTipRow,
  formatTipRows,
  readAnswerForm,
  validateAnswerForm,
  type AnswerForm,
} from './answer-form';
import { formatAskSummary } from './post-text';
import { getPreviewPoster } from './preview-posters';
import { sendPage } from './send-page';

type AnswerRoute = { Params: { token: string } };

const formView = { emptyTipRow, formatTipRows, maxTipCount: countLimits.answerTips };

function buildAskView({ settings }: Context, token: string, ask: Post) {
  const askerName = getFirstName(ask.author.displayName);
  const title = `${askerName} is going to ${ask.city}`;
  const preview = {
    title: `${title}. Any tips?`,
    description: ask.body,
    url: ask.answerUrl,
    image: getPreviewPoster(settings.publicUrl, ask.country),
  };
  return { token, ask, askerName, title, preview, summary: formatAskSummary(ask) };
}

/** Every refusal shows what was typed, even when the ask itself can no longer be read. */
async function sendFormError(
  context: Context,
  reply: FastifyReply,
  token: string,
  form: AnswerForm,
  error: DomainError,
): Promise<FastifyReply> {
  const ask = await getAskByToken(context, token).catch(() => undefined);
  const data = { ...(ask && buildAskView(context, token, ask)), ...formView, form, error };
  setErrorStatus(reply, error);
  if (error.code === 'not_found') return sendPage(reply, 'error', data);
  return sendPage(reply, ask?.closed ? 'answer-closed' : 'answer-form', data);
}

export function addAnswerPage(app: FastifyInstance, context: Context): void {
  app.get<AnswerRoute>('/a/:token', async ({ params: { token } }, reply) => {
    const askView = buildAskView(context, token, await getAskByToken(context, token));
    if (askView.ask.closed) return sendPage(reply, 'answer-closed', askView);
    return sendPage(reply, 'answer-form', { ...askView, ...formView, form: emptyAnswerForm });
  });

  app.post<AnswerRoute>('/a/:token', async (request, reply) => {
    const { token } = request.params;
    const form = readAnswerForm(request.body);
    try {
      const expectsPrivacy = form.shownVisibility === 'private';
      await answerByLink(context, token, validateAnswerForm(form), { expectsPrivacy });
    } catch (error) {
      return sendFormError(context, reply, token, form, translateError(error, request));
    }
    return reply.redirect(`/a/${token}/sent`, 303);
  });

  app.get<AnswerRoute>('/a/:token/sent', async ({ params: { token } }, reply) => {
    const ask = await getAskByToken(context, token);
    return sendPage(reply, 'answer-sent', buildAskView(context, token, ask));
  });
}
