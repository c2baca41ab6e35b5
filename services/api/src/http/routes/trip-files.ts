import { tripEndpoints } from '@wayword/contract/endpoints/trips';
import { byteLimits } from '@wayword/contract/limits';
import { exportMediaTypes } from '@wayword/contract/trip-export';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../domain/context';
import { exportTrip } from '../../domain/trip/export-trip';
import { previewImport } from '../../domain/trip/preview-import';
import { addRoute } from '../add-route';
import { readUpload } from '../read-upload';

export function addTripFileRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, tripEndpoints.importPlaces, async ({ userId, request }) => {
    const bytes = await readUpload(request, byteLimits.importFile);
    return previewImport(context, userId, bytes);
  });

  addRoute(app, tripEndpoints.exportTrip, async ({ userId, params, query: { format }, reply }) => {
    const { fileName, text } = await exportTrip(context, userId, params.id, format);
    reply.type(`${exportMediaTypes[format]}; charset=utf-8`);
    reply.header(
      'content-disposition',
      `attachment; filename="trip.${format}"; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    );
    return text;
  });
}
