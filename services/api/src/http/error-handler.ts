import { collectFieldErrors, errorStatusByCode, type ErrorBody } from '@wayword/contract/error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { DomainError } from '../domain/domain-error';
import { RateLimitError } from '../domain/rate-limit';
import { isDeadlock, isForeignKeyViolation } from '../postgres/errors';
import { ServiceUnavailableError, type BackingService } from '../service-unavailable-error';

const MAX_REPORTED_FIELDS = 50;
const UNAVAILABLE_RETRY_SECONDS = 5;

const unavailableMessages: Record<BackingService, string> = {
  database: 'Wayword is unavailable right now. Try again in a moment.',
  mail: 'We can’t send e-mail right now. Try again in a moment.',
  storage: 'Photos are unavailable right now. Try again in a moment.',
  identity: 'We can’t reach that sign-in provider right now. Try again, or use your e-mail.',
};

export function formatMegabytes(byteCount: number): string {
  return `${Number((byteCount / 1024 ** 2).toFixed(2))} MB`;
}

function translateValidationError(error: ZodError): DomainError {
  const entries = Object.entries(collectFieldErrors(error)).slice(0, MAX_REPORTED_FIELDS);
  const message = error.issues[0]?.message ?? 'The request is not valid.';
  return new DomainError('invalid_request', message, Object.fromEntries(entries));
}

/** Translates an error with which Fastify or a plugin refused a malformed request. */
function translateRequestError(error: unknown, request: FastifyRequest): DomainError | undefined {
  const { statusCode = 500, message = '' } = error as Partial<FastifyError>;
  if (statusCode >= 500) return undefined;
  if (statusCode === 413) {
    const limitMessage = `The request body can be at most ${formatMegabytes(request.routeOptions.bodyLimit)}.`;
    return new DomainError('payload_too_large', limitMessage);
  }
  if (statusCode === 415) return new DomainError('unsupported_media_type', message);
  return new DomainError('invalid_request', message);
}

/** Converts `error` to the error in the reply, and logs it unless the caller caused it. */
export function translateError(error: unknown, request: FastifyRequest): DomainError {
  if (error instanceof DomainError) return error;
  if (error instanceof ZodError) return translateValidationError(error);
  // A row that the write refers to was deleted by a concurrent request.
  if (isForeignKeyViolation(error)) return new DomainError('not_found', 'That no longer exists.');
  if (error instanceof ServiceUnavailableError || isDeadlock(error)) {
    request.log.warn({ req: request, err: error }, 'Backing service unavailable');
    const service = error instanceof ServiceUnavailableError ? error.service : 'database';
    return new DomainError('unavailable', unavailableMessages[service]);
  }
  const requestError = translateRequestError(error, request);
  if (requestError) return requestError;
  request.log.error({ req: request, err: error }, 'Unhandled error');
  return new DomainError('internal_error', 'Something went wrong on our side. Please try again.');
}

/** Sets the status code of `error` and the headers that belong to it. */
export function setErrorStatus(reply: FastifyReply, error: DomainError): FastifyReply {
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  if (error.code === 'unavailable') reply.header('retry-after', UNAVAILABLE_RETRY_SECONDS);
  if (error.code === 'unauthenticated') reply.header('www-authenticate', 'Bearer');
  return reply.code(errorStatusByCode[error.code]);
}

export function sendError(cause: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const error = translateError(cause, request);
  const { code, message, fields } = error;
  setErrorStatus(reply, error)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ code, message, fields } satisfies ErrorBody);
}
