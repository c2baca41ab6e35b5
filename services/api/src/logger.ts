import type { FastifyRequest } from 'fastify';
import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';

/** Omits driver-specific properties: PostgreSQL's `detail`, for one, quotes row values. */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  const { type, message, stack, code } = stdSerializers.err(error);
  return { type, message, stack, code };
}

/** Logs the route pattern instead of the URL, which can contain an answer or invite token. */
function serializeRequest(request: FastifyRequest): unknown {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
