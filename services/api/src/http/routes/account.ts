import { accountEndpoints } from '@wayword/contract/endpoints/account';
import type { FastifyInstance } from 'fastify';

import { deleteAccount } from '../../domain/account/delete-account';
import { exportAccount } from '../../domain/account/export-account';
import { getAccount } from '../../domain/account/get-account';
import { updateAccount } from '../../domain/account/update-account';
import type { Context } from '../../domain/context';
import { createReport } from '../../domain/moderation/create-report';
import { listPoints } from '../../domain/points/list-points';
import { addRoute } from '../add-route';

export function addAccountRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, accountEndpoints.getAccount, ({ userId }) => getAccount(context, userId));

  addRoute(app, accountEndpoints.updateAccount, ({ userId, body }) =>
    updateAccount(context, userId, body),
  );

  addRoute(app, accountEndpoints.deleteAccount, ({ userId }) => deleteAccount(context, userId));

  addRoute(app, accountEndpoints.exportAccount, async ({ userId, reply }) => {
    const json = await exportAccount(context, userId);
    reply.type('application/json');
    reply.header('content-disposition', 'attachment; filename="wayword-data.json"');
    return json;
  });

  addRoute(app, accountEndpoints.listPoints, ({ userId, query }) =>
    listPoints(context, userId, query.cursor),
  );

  addRoute(app, accountEndpoints.createReport, async ({ userId, body }) => {
    await createReport(context, userId, body);
    return { id: body.id };
  });
}
