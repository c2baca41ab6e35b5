import { authEndpoints } from '@wayword/contract/endpoints/auth';
import type { FastifyInstance } from 'fastify';

import { refreshTokens } from '../../domain/auth/refresh-tokens';
import { requestCode } from '../../domain/auth/request-code';
import { signInWithProvider } from '../../domain/auth/sign-in-with-provider';
import { endAllSessions, signOut } from '../../domain/auth/sign-out';
import { verifyCode } from '../../domain/auth/verify-code';
import type { Context } from '../../domain/context';
import { addRoute } from '../add-route';
import { getClientNetwork } from '../client-network';

export function addAuthRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, authEndpoints.requestCode, ({ body, request }) =>
    requestCode(context, body.email, getClientNetwork(request)),
  );

  addRoute(app, authEndpoints.verifyCode, ({ body }) => verifyCode(context, body));

  addRoute(app, authEndpoints.signInWithProvider, ({ body, request }) =>
    signInWithProvider(context, body, getClientNetwork(request)),
  );

  addRoute(app, authEndpoints.refreshTokens, ({ body }) =>
    refreshTokens(context, body.refreshToken),
  );

  addRoute(app, authEndpoints.signOut, ({ body }) => signOut(context, body.refreshToken));

  addRoute(app, authEndpoints.signOutEverywhere, ({ userId }) =>
    endAllSessions(context, context.database, userId),
  );
}
