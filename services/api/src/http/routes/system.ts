import { systemEndpoints } from '@wayword/contract/endpoints/system';
import { SERVER_TIME_HEADER } from '@wayword/contract/server-config';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Context } from '../../domain/context';
import { pingDatabase } from '../../postgres/health';
import { addRoute } from '../add-route';

function buildHealthReply(reply: FastifyReply): { status: 'ok' } {
  reply.header(SERVER_TIME_HEADER, Date.now());
  return { status: 'ok' };
}

export function addSystemRoutes(app: FastifyInstance, context: Context): void {
  const { settings } = context;

  addRoute(app, systemEndpoints.checkHealth, ({ reply }) => buildHealthReply(reply));

  addRoute(app, systemEndpoints.checkReadiness, async ({ reply }) => {
    await Promise.all([pingDatabase(context.database), context.mediaStore.checkAvailability()]);
    return buildHealthReply(reply);
  });

  addRoute(app, systemEndpoints.getConfig, () => ({
    publicUrl: settings.publicUrl,
    providers: settings.oidcProviders,
    mapTileUrl: settings.mapTileUrl ?? null,
    mapAttribution: settings.mapAttribution ?? null,
    contactEmail: settings.contactEmail,
  }));
}
