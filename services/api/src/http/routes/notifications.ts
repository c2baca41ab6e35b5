import { accountEndpoints } from '@wayword/contract/endpoints/account';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../domain/context';
import { buildPage, decodeKeyset } from '../../domain/cursor';
import {
  countUnreadNotifications,
  listNotificationRows,
  mapNotification,
  markNotificationsRead,
} from '../../postgres/notifications';
import { addRoute } from '../add-route';

export function addNotificationRoutes(app: FastifyInstance, { database, settings }: Context): void {
  addRoute(app, accountEndpoints.listNotifications, async ({ userId, query }) => {
    const before = decodeKeyset(query.cursor);
    const [rows, unreadCount] = await Promise.all([
      listNotificationRows(database, userId, before),
      countUnreadNotifications(database, userId),
    ]);
    return { ...buildPage(rows, (row) => mapNotification(settings.publicUrl, row)), unreadCount };
  });

  addRoute(app, accountEndpoints.markNotificationsRead, ({ userId, body }) =>
    markNotificationsRead(database, userId, body),
  );
}
