import type { FastifyInstance } from 'fastify';

import type { Context } from '../domain/context';
import { sendPage } from './send-page';

export function addLegalPages(app: FastifyInstance, { settings }: Context): void {
  const data = {
    host: new URL(settings.publicUrl).host,
    contactEmail: settings.contactEmail,
    providerNames: settings.oidcProviders.map((provider) => provider.name),
    hasMapTiles: settings.mapTileUrl !== undefined,
  };
  app.get('/terms', (_request, reply) => sendPage(reply, 'terms', data));
  app.get('/privacy', (_request, reply) => sendPage(reply, 'privacy', data));
}
