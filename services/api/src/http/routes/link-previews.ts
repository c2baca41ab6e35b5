import { tripEndpoints } from '@wayword/contract/endpoints/trips';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../domain/context';
import { unfurlLink } from '../../domain/link-preview/unfurl-link';
import { addRoute } from '../add-route';

export function addLinkPreviewRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, tripEndpoints.unfurlLink, ({ userId, body }) =>
    unfurlLink(context, userId, body.url),
  );
}
