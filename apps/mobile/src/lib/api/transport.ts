import { endpoints } from '@wayword/contract/endpoints/all';
import type { Endpoint } from '@wayword/contract/endpoints/endpoint';
import { errorBodySchema } from '@wayword/contract/error';
import createClient from 'openapi-fetch';

import type { Adapters } from '../adapters';
import { ApiError, createLocalError } from './api-error';
import type { paths } from './generated/schema';
import type { OperationName, OperationReply, OperationRequest } from './operation-types';

export const REQUEST_TIMEOUT_MS = 15_000;
const LARGE_BODY_TIMEOUT_MS = 120_000;

export type SendRequest = <Name extends OperationName>(
  name: Name,
  request: OperationRequest<Name>,
  accessToken?: string,
) => Promise<OperationReply<Name>>;

type RawReply = { data?: unknown; error?: unknown; response: Response };
type RequestByPath = (method: string, path: string, options: object) => Promise<RawReply>;

function readError({ error, response }: RawReply): ApiError {
  const { status } = response;
  const retryAfterMs = Number(response.headers.get('retry-after')) * 1000 || undefined;
  const body = errorBodySchema.safeParse(error);
  if (body.success) return new ApiError(body.data, { status, retryAfterMs });

  // A proxy or a captive portal replied. Its status may defer a request, but never refuses one.
  const invalidReply = createLocalError('invalid_reply');
  const isDeferred = status === 408 || status === 429;
  return isDeferred ? new ApiError(invalidReply, { status, retryAfterMs }) : invalidReply;
}

function readReply(endpoint: Endpoint, reply: RawReply): unknown {
  if (!reply.response.ok) throw readError(reply);

  if (endpoint.response) {
    const body = endpoint.response.safeParse(reply.data);
    if (body.success) return body.data;
  } else if (endpoint.downloadTypes) {
    const contentType = reply.response.headers.get('content-type') ?? '';
    if (endpoint.downloadTypes.some((type) => contentType.startsWith(type))) return reply.data;
  } else if (reply.response.status === 204) {
    return undefined;
  }
  throw createLocalError('invalid_reply');
}

/** Sends one request with a timeout, and accepts only a reply that satisfies the contract. */
export function createTransport({ apiUrl, fetch, clock }: Adapters): SendRequest {
  // `SendRequest` checks each call's types by operation name, so the path needs no literal type.
  const requestByPath = createClient<paths>({ baseUrl: apiUrl, fetch }).request as RequestByPath;

  return async (name, { path, query, body }, accessToken) => {
    const endpoint: Endpoint = endpoints[name];
    const hasLargeBody = Boolean(endpoint.uploadFields ?? endpoint.bodyLimitBytes);
    const controller = new AbortController();
    const cancelTimeout = clock.setTimer(
      () => controller.abort(),
      hasLargeBody ? LARGE_BODY_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );

    let reply: RawReply;
    try {
      reply = await requestByPath(endpoint.method, endpoint.path.replace(/:(\w+)/g, '{$1}'), {
        params: { path, query },
        body,
        headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
        parseAs: endpoint.downloadTypes ? 'text' : 'json',
        signal: controller.signal,
      });
    } catch {
      throw createLocalError(controller.signal.aborted ? 'timeout' : 'offline');
    } finally {
      cancelTimeout();
    }
    return readReply(endpoint, reply) as OperationReply<typeof name>;
  };
}
