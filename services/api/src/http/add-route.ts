import multipart from '@fastify/multipart';
import type { Endpoint } from '@wayword/contract/endpoints/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { z } from 'zod';

import { createUnauthenticatedError } from '../domain/auth/unauthenticated-error';
import { DomainError } from '../domain/domain-error';
import { SerializedJson } from '../domain/serialized-json';
import { buildRouteSchema } from './route-schema';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteInput<Route extends Endpoint> {
  userId: Route['access'] extends 'public' ? undefined : string;
  params: Parsed<Route['params']>;
  query: Parsed<Route['query']>;
  body: Parsed<Route['body']>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type RouteOutput<Route extends Endpoint> = Route extends { response: z.ZodType }
  ? z.output<Route['response']> | SerializedJson<z.output<Route['response']>>
  : Route extends { downloadTypes: readonly string[] }
    ? string | Buffer
    : void;

async function authorizeRequest(request: FastifyRequest, endpoint: Endpoint): Promise<void> {
  const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!accessToken) throw createUnauthenticatedError();
  const isWrite = endpoint.method !== 'GET';
  const caller = await request.server.authenticate(accessToken, { isWrite });
  if (endpoint.access === 'profile' && !caller.hasProfile) {
    throw new DomainError('profile_incomplete', 'Finish setting up your profile first.');
  }
  request.userId = caller.userId;
}

/**
 * Serves `endpoint`. The caller is authorized before the body is read, and `handler` receives
 * validated input. Its result is serialized as it is, so it must hold only the response's fields.
 */
export function addRoute<Route extends Endpoint>(
  app: FastifyInstance,
  endpoint: Route,
  handler: (input: RouteInput<Route>) => RouteOutput<Route> | Promise<RouteOutput<Route>>,
): void {
  const successStatus = endpoint.response || endpoint.downloadTypes ? 200 : 204;
  const route: RouteOptions = {
    method: endpoint.method,
    url: endpoint.path,
    schema: buildRouteSchema(endpoint),
    bodyLimit: endpoint.bodyLimitBytes,
    onRequest: endpoint.access === 'public' ? [] : (request) => authorizeRequest(request, endpoint),
    async handler(request, reply) {
      reply.code(successStatus).header('cache-control', 'no-store');
      const { userId, params, query, body } = request;
      const input = { userId, params, query, body, request, reply } as RouteInput<Route>;
      const output: unknown = await handler(input);
      if (!(output instanceof SerializedJson)) return output;
      reply.type('application/json; charset=utf-8');
      return output.bytes;
    },
  };

  if (!endpoint.uploadFields) {
    app.route(route);
    return;
  }
  // A scope of its own keeps the plugin's parser and hooks off every other route.
  app.register(async (scope) => {
    await scope.register(multipart);
    scope.route(route);
  });
}
