import { fileURLToPath } from 'node:url';

import { errorStatusByCode } from '@wayword/contract/error';
import { darkColors, getAvatarHueName, lightColors } from '@wayword/tokens';
import { getInitials } from '@wayword/tokens/initials';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';

import type { DomainError } from '../domain/domain-error';
import { RateLimitError } from '../domain/rate-limit';
import { stylesheet } from './stylesheet';

const eta = new Eta({ views: fileURLToPath(new URL('./templates', import.meta.url)), cache: true });

/** Available to every template. */
const commonData = { stylesheet, lightColors, darkColors, getAvatarHueName, getInitials };

/** `<%= %>` escapes its value. `<%~ %>` does not, and is never given a user's text. */
export function sendPage(reply: FastifyReply, template: string, data: object): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'private, no-cache')
    .send(eta.render(template, { ...commonData, ...data }));
}

export function setErrorStatus(reply: FastifyReply, error: DomainError): FastifyReply {
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  return reply.code(errorStatusByCode[error.code]);
}
