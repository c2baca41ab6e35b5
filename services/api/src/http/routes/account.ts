import { accountEndpoints } from '@wayword/contract/endpoints/account';
import type { FastifyInstance } from 'fastify';

import { getAccount } from '../../domain/account/get-account';
import { updateAccount } from '../../domain/account/update-account';
import type { Context } from '../../domain/context';
import { addRoute } from '../add-route';

export function addAccountRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, accountEndpoints.getAccount, ({ userId }) => getAccount(context, userId));

  addRoute(app, accountEndpoints.updateAccount, ({ userId, body }) =>
    updateAccount(context, userId, body),
  );
}
