import * as z from 'zod';

import { idSchema, instantInputSchema } from '../fields';
import { notificationsPageSchema } from '../notification';
import { pageQuerySchema } from '../page';
import { pointsPageSchema } from '../points';
import { newReportSchema } from '../report';
import { accountChangesSchema, accountSchema } from '../user';
import type { Endpoint } from './endpoint';

export const accountEndpoints = {
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: 'Read the account',
    access: 'account',
    response: accountSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the profile or its settings',
    access: 'account',
    body: accountChangesSchema,
    response: accountSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account',
    access: 'account',
  },
  exportAccount: {
    method: 'GET',
    path: '/me/export',
    summary: 'Download everything stored about the account',
    access: 'account',
    downloadTypes: ['application/json'],
  },
  listPoints: {
    method: 'GET',
    path: '/me/points',
    summary: 'List point entries, with the balance',
    access: 'account',
    query: pageQuerySchema,
    response: pointsPageSchema,
  },
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List notifications, with the unread count',
    access: 'account',
    query: pageQuerySchema,
    response: notificationsPageSchema,
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark as read the notifications that match every given field',
    access: 'account',
    body: z.object({ upTo: instantInputSchema, postId: idSchema, tripId: idSchema }).partial(),
  },
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a post, an answer or a person',
    access: 'profile',
    body: newReportSchema,
    response: z.object({ id: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;
