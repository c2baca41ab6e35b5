import cors from '@fastify/cors';
import { byteLimits } from '@wayword/contract/limits';
import { SERVER_TIME_HEADER } from '@wayword/contract/server-config';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';

import { createAuthenticator } from '../domain/auth/authenticate';
import type { Context } from '../domain/context';
import { sendError } from './error-handler';
import { addEventSocket, closeRefusedUpgrade } from './event-socket';
import { sendNotFound } from './not-found';
import { RequestLogController } from './request-log';
import { routeList } from './route-list';

/** Long enough to upload the largest photo on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 5 * 60_000;
const PREFLIGHT_CACHE_SECONDS = 24 * 60 * 60;

function configureJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  // Some clients declare JSON on every request, including those without a body.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input);
    return result.success ? { value: result.data } : { error: result.error };
  });
  // Replies are checked against their schemas by the compiler and the tests, not per request.
  app.setSerializerCompiler(() => (payload) => JSON.stringify(payload));
}

export function buildApp(context: Context): FastifyInstance {
  const { trustedProxies } = context.settings;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: byteLimits.jsonBody,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    // Requests on connections that are already open are served until the shutdown completes.
    return503OnClosing: false,
  });
  app.decorate('context', context);
  app.decorate('authenticate', createAuthenticator(context.database));
  app.decorateRequest('userId');
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);
  configureJson(app);

  // Callers authenticate with a bearer token and never a cookie, so any origin may call.
  app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'retry-after', 'content-disposition'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  app.addHook('onResponse', closeRefusedUpgrade);
  app.register(addEventSocket);
  for (const addRoutes of routeList) app.register(async (scope) => addRoutes(scope, context));
  return app;
}
