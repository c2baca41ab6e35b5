import assert from 'node:assert/strict';

import { endpoints } from '@wayword/contract/endpoints/all';
import type { Endpoint } from '@wayword/contract/endpoints/endpoint';
import { errorBodySchema, errorStatusByCode, type ErrorCode } from '@wayword/contract/error';
import type * as z from 'zod';

export type OperationId = keyof typeof endpoints;

type ResponseBody<Id extends OperationId> = (typeof endpoints)[Id] extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : any;

export interface ApiInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** `FormData` is sent as multipart and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

interface ApiReply {
  status: number;
  headers: Headers;
  body: any;
}

export interface ApiClient {
  /** Sends a request and returns its reply, whatever the status. */
  request(operationId: OperationId, input?: ApiInput): Promise<ApiReply>;
  /** Sends a request that must succeed, and returns the body of its reply. */
  call<Id extends OperationId>(operationId: Id, input?: ApiInput): Promise<ResponseBody<Id>>;
}

function buildUrl(baseUrl: string, endpoint: Endpoint, { params = {}, query = {} }: ApiInput) {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name) => {
    assert(name in params, `${endpoint.path} needs params.${name}`);
    return encodeURIComponent(String(params[name]).toWellFormed());
  });
  const url = new URL(path, baseUrl);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== null) url.searchParams.set(name, String(value));
  }
  return url;
}

/** Parsing drops undeclared fields, so the comparisons fail on a reply that leaks one. */
function assertMatchesContract(endpoint: Endpoint, { status, body }: ApiReply) {
  if (status >= 400) {
    assert.deepEqual(body, errorBodySchema.parse(body));
    assert.equal(status, errorStatusByCode[body.code as ErrorCode]);
    return;
  }
  assert.equal(status, endpoint.response || endpoint.downloadTypes ? 200 : 204);
  if (endpoint.response) assert.deepEqual(body, endpoint.response.parse(body));
}

/** Creates a client that checks every reply against the contract. */
export function createApiClient(
  baseUrl: string,
  accessToken?: string,
  fetch = globalThis.fetch,
): ApiClient {
  async function request(operationId: OperationId, input: ApiInput = {}) {
    const endpoint: Endpoint = endpoints[operationId];
    const hasJsonBody = input.body !== undefined && !(input.body instanceof FormData);
    const response = await fetch(buildUrl(baseUrl, endpoint, input), {
      method: endpoint.method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(hasJsonBody && { 'content-type': 'application/json' }),
        ...input.headers,
      },
      body: hasJsonBody ? JSON.stringify(input.body) : (input.body as FormData | undefined),
    });
    const { status, headers } = response;
    const isJson = headers.get('content-type')?.startsWith('application/json');
    const text = await response.text();
    const reply = { status, headers, body: isJson ? JSON.parse(text) : text };
    assertMatchesContract(endpoint, reply);
    return reply;
  }

  return {
    request,
    async call(operationId, input) {
      const { status, body }: ApiReply = await request(operationId, input);
      assert(status < 400, `${operationId} failed with ${status}: ${JSON.stringify(body)}`);
      return body;
    },
  };
}
