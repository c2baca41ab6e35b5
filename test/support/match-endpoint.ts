import { endpoints } from '@wayword/contract/endpoints/all';
import type { Endpoint } from '@wayword/contract/endpoints/endpoint';

import type { OperationId } from './api-client';

const routes = Object.entries<Endpoint>(endpoints).map(([operationId, endpoint]) => ({
  operationId: operationId as OperationId,
  endpoint,
  pattern: new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

/** Finds the contract's endpoint for `request`, and throws when there is none. */
export function matchEndpoint(request: Request) {
  const { pathname, searchParams } = new URL(request.url);
  const method = request.method === 'HEAD' ? 'GET' : request.method;
  for (const { operationId, endpoint, pattern } of routes) {
    const match = endpoint.method === method && pattern.exec(pathname);
    if (!match) continue;
    return {
      operationId,
      endpoint,
      params: { ...match.groups },
      query: Object.fromEntries(searchParams),
    };
  }
  throw new Error(`The contract has no endpoint for ${request.method} ${pathname}.`);
}
