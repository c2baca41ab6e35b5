import { tripEndpoints } from '@wayword/contract/endpoints/trips';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../domain/context';
import { buildPage, decodeKeyset } from '../../domain/cursor';
import { addItem, addItems } from '../../domain/trip-item/add-items';
import { editItem } from '../../domain/trip-item/edit-item';
import { removeItem } from '../../domain/trip-item/remove-item';
import { createTrip } from '../../domain/trip/create-trip';
import { deleteTrip } from '../../domain/trip/delete-trip';
import { getSerializedTrip } from '../../domain/trip/get-trip';
import { listTripPosts } from '../../domain/trip/list-trip-posts';
import { updateTrip } from '../../domain/trip/update-trip';
import { listTripSummaries } from '../../postgres/trips/trips';
import { addRoute } from '../add-route';

export function addTripRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, tripEndpoints.listTrips, async ({ userId, query }) => {
    const before = decodeKeyset(query.cursor);
    const trips = await listTripSummaries(context.database, userId, before);
    return buildPage(trips, (trip) => trip);
  });

  addRoute(app, tripEndpoints.createTrip, ({ userId, body }) => createTrip(context, userId, body));

  addRoute(app, tripEndpoints.getTrip, ({ userId, params }) =>
    getSerializedTrip(context, userId, params.id),
  );

  addRoute(app, tripEndpoints.updateTrip, ({ userId, params, body }) =>
    updateTrip(context, userId, params.id, body),
  );

  addRoute(app, tripEndpoints.deleteTrip, ({ userId, params }) =>
    deleteTrip(context, userId, params.id),
  );

  addRoute(app, tripEndpoints.listTripPosts, ({ userId, params, query }) =>
    listTripPosts(context, userId, params.id, query.cursor),
  );

  addRoute(app, tripEndpoints.addItem, ({ userId, params, body }) =>
    addItem(context, userId, params.id, body),
  );

  addRoute(app, tripEndpoints.addItems, async ({ userId, params, body }) => ({
    items: await addItems(context, userId, params.id, body.items),
    nextCursor: null,
  }));

  addRoute(app, tripEndpoints.editItem, ({ userId, params, body }) =>
    editItem(context, { editorId: userId, tripId: params.id, itemId: params.itemId }, body),
  );

  addRoute(app, tripEndpoints.removeItem, async ({ userId, params }) => {
    await removeItem(context, userId, params.id, params.itemId);
    return { item: null, applied: true } as const;
  });
}
