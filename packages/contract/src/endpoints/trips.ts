import * as z from 'zod';

import { idSchema } from '../fields';
import { linkSchema } from '../link';
import { linkPreviewSchema } from '../link-preview';
import { createPageSchema, pageQuerySchema } from '../page';
import { importResultSchema } from '../place-import';
import { postDetailSchema } from '../post';
import { newTripSchema, tripChangesSchema, tripSchema, tripSummarySchema } from '../trip';
import { exportFormatSchema, exportMediaTypes } from '../trip-export';
import {
  itemEditResultSchema,
  itemEditSchema,
  newItemBatchSchema,
  newItemSchema,
  tripItemSchema,
} from '../trip-item';
import { byteLimits } from '../limits';
import { idParamsSchema, type Endpoint } from './endpoint';

const itemParamsSchema = idParamsSchema.extend({ itemId: idSchema });

export const tripEndpoints = {
  listTrips: {
    method: 'GET',
    path: '/trips',
    summary: 'List own and shared trips',
    access: 'account',
    query: pageQuerySchema,
    response: createPageSchema(tripSummarySchema),
  },
  createTrip: {
    method: 'POST',
    path: '/trips',
    summary: 'Create a trip',
    access: 'profile',
    body: newTripSchema,
    response: tripSchema,
  },
  getTrip: {
    method: 'GET',
    path: '/trips/:id',
    summary: 'Read a trip with its items and members',
    access: 'account',
    params: idParamsSchema,
    response: tripSchema,
  },
  updateTrip: {
    method: 'PATCH',
    path: '/trips/:id',
    summary: 'Edit a trip',
    access: 'profile',
    params: idParamsSchema,
    body: tripChangesSchema,
    response: tripSchema,
  },
  deleteTrip: {
    method: 'DELETE',
    path: '/trips/:id',
    summary: 'Delete a trip, as its owner',
    access: 'profile',
    params: idParamsSchema,
  },
  listTripPosts: {
    method: 'GET',
    path: '/trips/:id/posts',
    summary: 'List the posts that a trip’s items open',
    access: 'account',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(postDetailSchema),
  },
  addItem: {
    method: 'POST',
    path: '/trips/:id/items',
    summary: 'Add an item',
    access: 'profile',
    params: idParamsSchema,
    body: newItemSchema,
    response: tripItemSchema,
  },
  addItems: {
    method: 'POST',
    path: '/trips/:id/items/batch',
    summary: 'Add several items in one transaction',
    access: 'profile',
    params: idParamsSchema,
    body: newItemBatchSchema,
    bodyLimitBytes: byteLimits.itemBatchBody,
    response: createPageSchema(tripItemSchema),
  },
  editItem: {
    method: 'PATCH',
    path: '/trips/:id/items/:itemId',
    summary: 'Edit an item, unless a later edit stands',
    access: 'profile',
    params: itemParamsSchema,
    body: itemEditSchema,
    response: itemEditResultSchema,
  },
  removeItem: {
    method: 'DELETE',
    path: '/trips/:id/items/:itemId',
    summary: 'Remove an item for good',
    access: 'profile',
    params: itemParamsSchema,
    response: z.object({ item: z.null(), applied: z.literal(true) }),
  },
  unfurlLink: {
    method: 'POST',
    path: '/unfurl',
    summary: 'Fetch a page’s title and picture',
    access: 'profile',
    body: z.object({ url: linkSchema }),
    response: linkPreviewSchema,
  },
  importPlaces: {
    method: 'POST',
    path: '/imports',
    summary: 'Read the places in a file, storing nothing',
    access: 'profile',
    uploadFields: [],
    response: importResultSchema,
  },
  exportTrip: {
    method: 'GET',
    path: '/trips/:id/export',
    summary: 'Download a trip for a map app or a calendar',
    access: 'account',
    params: idParamsSchema,
    query: z.object({ format: exportFormatSchema }),
    downloadTypes: Object.values(exportMediaTypes),
  },
} as const satisfies Record<string, Endpoint>;
