import { fileURLToPath } from 'node:url';

import { darkColors, getAvatarHueName, lightColors } from '@wayword/tokens';
import { getInitials } from '@wayword/tokens/initials';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';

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
