import type { FastifyInstance } from 'fastify';

import { DomainError } from '../domain/domain-error';

/** The answer, invite and public post pages. */
export const sharedLinkPatterns = ['/a/*', '/i/*', '/p/*'];

const LINK_WITH_TRAILING_PUNCTUATION = /^(\/[aip]\/[\w-]+)[/.,;:!)]+$/;

/** Redirects a link with trailing punctuation. Any other malformed link gets the HTML 404 page. */
export function addMalformedLinkRoutes(app: FastifyInstance): void {
  app.addHook('onRequest', async (request, reply) => {
    const path = LINK_WITH_TRAILING_PUNCTUATION.exec(request.url)?.[1];
    if (path) await reply.redirect(path, 308);
  });

  for (const pattern of sharedLinkPatterns) {
    app.get(pattern, () => {
      throw new DomainError('not_found', 'Ask your friend to send it again.');
    });
  }
}
