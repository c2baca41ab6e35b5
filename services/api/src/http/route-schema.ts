import type {} from '@fastify/swagger';
import type { Endpoint } from '@wayword/contract/endpoints/endpoint';
import { errorBodySchema } from '@wayword/contract/error';
import type { FastifySchema } from 'fastify';
import * as z from 'zod';

function buildSuccessResponse(endpoint: Endpoint): Record<number, unknown> {
  if (endpoint.response) return { 200: endpoint.response };
  if (!endpoint.downloadTypes) return { 204: z.undefined().describe('No content') };
  const content = endpoint.downloadTypes.map((mediaType) => [mediaType, { schema: z.string() }]);
  return { 200: { description: 'A file', content: Object.fromEntries(content) } };
}

/** The Fastify schema of `endpoint`, which validates requests and describes it in OpenAPI. */
export function buildRouteSchema(endpoint: Endpoint): FastifySchema {
  return {
    summary: endpoint.summary,
    security: endpoint.access === 'public' ? [] : [{ accessToken: [] }],
    ...(endpoint.params && { params: endpoint.params }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    response: { ...buildSuccessResponse(endpoint), default: errorBodySchema },
  };
}
